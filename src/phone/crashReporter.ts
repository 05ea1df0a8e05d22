import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import { omit } from 'es-toolkit';
import appConfig from '../../app.json';
import type { CrashReporter } from '../services/ports';

/** URLs, e-mail addresses, E.164 phone numbers and 28-character Firebase user ids. */
const PERSONAL_DATA_PATTERN = /https?:\/\/\S+|\S+@\S+|\+\d{7,15}|[A-Za-z0-9]{28,}/g;

function removePersonalData(event: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: exception.value?.replace(PERSONAL_DATA_PATTERN, '[redacted]'),
  }));
  return { ...omit(event, ['user', 'request', 'extra', 'breadcrumbs']), exception: { values } };
}

/** Also installs the handlers for unhandled errors and rejections. A null `dsn` sends nothing. */
export function createCrashReporter(dsn: string | null, version: string): CrashReporter {
  init({
    dsn: dsn ?? undefined,
    release: `${appConfig.bundleId}@${version}`,
    // The native SDKs queue events on disk. The fetch transport drops what it cannot send.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    attachScreenshot: false,
    maxBreadcrumbs: 0,
    beforeSend: removePersonalData,
  });
  return {
    reportError(error) {
      captureException(error);
    },
  };
}
