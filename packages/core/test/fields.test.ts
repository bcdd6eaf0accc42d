import { describe, expect, it } from 'vitest';
import { nameSchema } from '../src/fields.ts';

const problemWith = (name) => nameSchema(60).safeParse(name).error?.issues[0].message;

describe('a name', () => {
  it.each(['', '  ', '\u200b', '\u3164 \u2060'])('must show something, unlike %j', (name) => {
    expect(problemWith(name)).toBe('Enter a name.');
  });

  it.each(['Åre', '森', '🏃‍♀️', '7'])('may be %j', (name) => {
    expect(nameSchema(60).parse(` ${name} `)).toBe(name);
  });
});
