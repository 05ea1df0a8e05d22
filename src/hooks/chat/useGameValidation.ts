import { gameSetupSchema, type GameSetup } from '@daylit/domain/chat/gameSchemas';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';

/** Checks a composer's values with the server's schema. Errors show after the first submission. */
export function useGameValidation(values: object) {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { data, error } = gameSetupSchema.safeParse(values);
  const issues = isSubmitted && error ? error.issues : [];

  function submitValues(): GameSetup | undefined {
    setIsSubmitted(true);
    return data;
  }

  function findFieldError(...path: (string | number)[]): string | undefined {
    return issues.find((issue) => isEqual(issue.path, path))?.message;
  }

  return { firstError: issues[0]?.message, findFieldError, submitValues };
}
