import { useState } from 'react';
import type { z } from 'zod';

/** `error` describes the last submitted answer, and clears when the answer changes. */
export function useAnswerValidation<Output>(
  schema: z.ZodType<Output>,
  answer: unknown,
  onValid: (value: Output) => void,
) {
  const [rejection, setRejection] = useState<{ answer: unknown; message?: string }>();

  function submitAnswer() {
    const parsed = schema.safeParse(answer);
    if (parsed.success) onValid(parsed.data);
    else setRejection({ answer, message: parsed.error.issues[0]?.message });
  }

  return {
    submitAnswer,
    error: rejection && rejection.answer === answer ? rejection.message : undefined,
  };
}
