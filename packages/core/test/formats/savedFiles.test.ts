import { zipSync } from 'fflate';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { courseDraftSchema, isApiError, LIMITS } from '../../src/index.ts';
import { readCourseFile, readMapFile } from '../../src/formats/index.ts';
import {
  bytesOf,
  gpx,
  gpxPoints,
  iof,
  iofCourse,
  kml,
  placemarks,
  read,
  visit,
  visits,
} from './samples.ts';

const NAME = 'Blå – Väst';
const clean = iof(iofCourse(NAME, visits('31 X1 32')));
const cleanKml = kml(placemarks('S1 31 32 F1'));
const declaring = (encoding: string) => clean.replace('UTF-8', encoding);
const utf16 = () => Buffer.from(`\uFEFF${declaring('UTF-16')}`, 'utf16le');

describe('a file as people save it', () => {
  test.each<[string, string | Uint8Array]>([
    ['a BOM and CRLF', `\uFEFF${clean.replaceAll('\n', '\r\n')}`],
    ['blank lines first', `\n\n${clean}`],
    ['UTF-16', utf16()],
    ['big-endian UTF-16', utf16().swap16()],
    ['UTF-8 that claims to be UTF-16', declaring('utf-16')],
    ['Windows-1252', Buffer.from(declaring('ISO-8859-1').replace('–', '\x96'), 'latin1')],
    ['decomposed accents', clean.normalize('NFD')],
    ['character references', clean.replace('å', '&#229;').replace('ä', '&#xE4;')],
    ['CDATA and comments', clean.replace(NAME, `<![CDATA[${NAME}]]><!-- 2 km -->`)],
    [
      'namespace prefixes',
      clean.replace(/<(\/?)(?=[A-Z])/g, '<$1iof:').replace('xmlns', 'xmlns:iof'),
    ],
    ['padded values', clean.replace(/>(?=\w)/g, '>\n  ').replace(/(lat|type)="/g, '$1=" ')],
    [
      'lower-case names',
      clean
        .replace(/<\/?\w+|"Start"|<Control>X1/g, (text) => text.toLowerCase())
        .replace(/>x1/, '>X1'),
    ],
    ['decimal commas', clean.replace(/(l(?:at|ng)="-?\d+)\./g, '$1,')],
    ['an outside DTD', clean.replace('?>', '?><!DOCTYPE CourseData SYSTEM "iof.dtd">')],
  ])('reads the same with %s', (_, saved) => {
    expect(readCourseFile(typeof saved === 'string' ? bytesOf(saved) : saved)).toEqual(read(clean));
  });

  test('reads the same as a KMZ, also when a Mac zipped its folder', () => {
    const kmz = zipSync({ '__MACOSX/a/._b.kml': bytesOf('?'), 'a/b.KML': bytesOf(cleanKml) });
    expect(readCourseFile(kmz)).toEqual(read(cleanKml));
  });

  test('says so when letters are not in the declared encoding', () => {
    expect(readCourseFile(Buffer.from(clean.replace('–', '-'), 'latin1')).notes.join()).toMatch(
      /Save it as UTF-8/,
    );
  });

  test('has a long name cut between letters, and made one line', () => {
    const { courses, notes } = read(iof(iofCourse(`Two\nlines ${'x'.repeat(49)}🌲`, visits('31'))));
    expect(courses[0]!.name).toBe(`Two lines ${'x'.repeat(49)}`);
    expect(notes).toEqual(['The name is cut to 60 characters.']);
  });
});

describe('a bad file', () => {
  function zipClaiming(size: number, content: Uint8Array): Uint8Array {
    const zip = Buffer.from(zipSync({ 'doc.kml': content }));
    zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
    return zip;
  }

  test.each<[string, () => string | Uint8Array, RegExp]>([
    ['nothing in it', () => '', /empty/],
    ['a PDF', () => '%PDF-1.7', /not an XML or KMZ file.*IOF XML 3\.0/],
    ['its end missing', () => clean.slice(0, -40), /cut short at line \d+/],
    ['an unknown encoding', () => declaring('EBCDIC'), /“EBCDIC”.*UTF-8/],
    ['entities', () => clean.replace('?>', '?><!DOCTYPE a [<!ENTITY b "c">]>'), /never expanded/],
    ['endless elements', () => `<kml>${'<a/>'.repeat(400_000)}</kml>`, /too many elements/],
    ['endless nesting', () => '<kml>'.repeat(100_000), /nested too deeply/],
    ['over 10 MB', () => new Uint8Array(LIMITS.courseFileBytes + 1), /limit of 10 MB/],
    ['a zip of other files', () => zipSync({ 'a.xml': bytesOf(clean) }), /holds no KML/],
    [
      'a KML that unpacks too large',
      () => zipClaiming(11 * 2 ** 20, bytesOf(cleanKml)),
      /limit of 10 MB/,
    ],
    [
      'a zip that unpacks too large',
      () => zipClaiming(2 ** 31, bytesOf(cleanKml)),
      /limit of 200 MB/,
    ],
    ['a zip that lies about its size', () => zipClaiming(100, new Uint8Array(2 ** 20)), /damaged/],
  ])('with %s is refused with the cause', (_, make, cause) => {
    const file = make();
    expect(() => readCourseFile(typeof file === 'string' ? bytesOf(file) : file)).toThrow(cause);
  });
});

describe('under seeded fuzzing', () => {
  const overlay = `<GroundOverlay><Icon><href>a.png</href></Icon><LatLonBox><north>59.1</north>
    <south>59</south><east>1.1</east><west>1</west><rotation>3</rotation></LatLonBox></GroundOverlay>`;
  const texts = [
    iof(
      iofCourse('A', visits('31 32 31')) +
        iofCourse('B', visit('33', 'randomOrder="1"', '<Score>5</Score>')),
    ),
    kml(overlay + placemarks('S1 1 A1 Oak 1 F1'), 'Park PXAS2'),
    gpx(`${gpxPoints('wpt', 'S1 1 F1')}<rte>${gpxPoints('rtept', 'S1 1 2 F1')}</rte>`),
  ];
  const pack = (text: string) => zipSync({ 'doc.kml': bytesOf(text), 'a.png': bytesOf('image') });
  const edits = <Value>(value: fc.Arbitrary<Value>) =>
    fc.array(fc.tuple(fc.noBias(fc.nat()), value), { minLength: 1, maxLength: 4 });

  function expectDraftsOrRefusal(bytes: Uint8Array): void {
    const checks = [
      () => readCourseFile(bytes).courses.forEach((course) => courseDraftSchema.parse(course)),
      () =>
        expect(JSON.stringify(readMapFile(bytes).map(({ corners }) => corners))).not.toContain(
          'null',
        ),
    ];
    for (const check of checks) {
      try {
        check();
      } catch (error) {
        expect(isApiError(error, 'bad_file', 'too_large'), String(error)).toBe(true);
      }
    }
  }

  test('changed values and missing elements give valid drafts or a refusal', () => {
    const awkward = [
      '',
      '0',
      '-1',
      '1e999',
      'NaN',
      'S1',
      'F1',
      '31',
      'Start',
      '__proto__',
      '9'.repeat(400),
    ];
    const value = fc.option(fc.oneof(fc.constantFrom(...awkward), fc.string({ unit: 'grapheme' })));
    const property = fc.property(fc.constantFrom(...texts), edits(value), (original, changes) => {
      const text = changes.reduce((text, [pick, replacement]) => {
        const targets =
          replacement === null ? /<(\w+)[ >][^]*?<\/\1>(?=.)/g : /(?<=>)[^<\s]+(?=<)|(?<==")[^"]+/g;
        const found = [...text.slice(150).matchAll(targets)];
        const target = found[pick % found.length];
        if (!target) return text;
        return (
          text.slice(0, 150 + target.index) +
          (replacement ?? '') +
          text.slice(150 + target.index + target[0].length)
        );
      }, original);
      expectDraftsOrRefusal(pack(text));
    });
    fc.assert(property, { seed: 4, numRuns: 1500 });
  });

  test('damaged bytes give valid drafts or a refusal', () => {
    const files = [...texts.map(bytesOf), pack(texts[1]!)];
    const property = fc.property(
      fc.constantFrom(...files),
      edits(fc.nat(255)),
      (original, changes) => {
        const bytes = original.slice();
        for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
        expectDraftsOrRefusal(bytes);
      },
    );
    fc.assert(property, { seed: 4, numRuns: 1500 });
  });
});
