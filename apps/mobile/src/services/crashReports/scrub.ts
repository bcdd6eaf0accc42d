import { EVENT_CODE_ALPHABET, EVENT_CODE_LENGTH } from '@orienteering/core';
import type { ErrorEvent, Exception } from '@sentry/react-native';

const PRIVATE_TEXT = [
  /[a-z][\w+.-]*:\/\/\S+/gi, // An address
  /\S*\/\S*/g, // A path, which may name an event or a tile
  /\S+@\S+/g, // An e-mail address
  /-?\d+[.,]\d+/g, // A coordinate
  /[\w-]{30,}|(?=[\w-]*\d)[\w-]{6,}/g, // A token or an id
  new RegExp(`\\b[${EVENT_CODE_ALPHABET}]{${EVENT_CODE_LENGTH}}\\b`, 'g'),
];

function scrubText(text: string | undefined): string | undefined {
  return text && PRIVATE_TEXT.reduce((rest, pattern) => rest.replace(pattern, '[removed]'), text);
}

function scrubException({ type, value, mechanism, stacktrace }: Exception): Exception {
  return {
    type: scrubText(type),
    value: scrubText(value),
    mechanism: mechanism && { ...mechanism, data: undefined },
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.map((frame) => ({
        // A line of a message can be mistaken for a frame, so only the app's own files are named.
        filename: /^app:\/\/\/[\w.]+bundle$/.test(frame.filename ?? '')
          ? frame.filename
          : undefined,
        function: scrubText(frame.function),
        lineno: frame.lineno,
        colno: frame.colno,
        in_app: frame.in_app,
      })),
    },
  };
}

/** Copies only what is known to be harmless, so that a field that the SDK adds later stays out. */
export function scrubReport(report: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk } = report;
  const { os, device } = report.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk },
    debug_meta: report.debug_meta,
    exception: { values: report.exception?.values?.map(scrubException) },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
  };
}
