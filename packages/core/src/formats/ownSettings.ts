import { SETTING_NAMES, type CourseSettings } from './outline.ts';
import { childOf, toNumber, type XmlElement } from './xmlReader.ts';
import { element, type XmlLines } from './xmlWriter.ts';

/** Neither IOF XML nor GPX has a place for these settings, so exports carry them as an extension. */
export const OWN_NAMESPACE = 'urn:gps-orienteering:course:1';

export function settingsElement(course: CourseSettings): XmlLines {
  const settings = Object.fromEntries(SETTING_NAMES.map((name) => [name, course[name]]));
  return element('CourseSettings', { xmlns: OWN_NAMESPACE, ...settings });
}

/** The values are checked later, with the rest of the course. */
export function readOwnSettings(course: XmlElement): CourseSettings | null {
  const attributes = childOf(course, 'extensions', 'coursesettings')?.attributes;
  if (attributes?.xmlns !== OWN_NAMESPACE) return null;
  return Object.fromEntries(
    SETTING_NAMES.flatMap((name) => {
      const text = attributes[name.toLowerCase()];
      return text ? [[name, Number.isNaN(toNumber(text)) ? text : toNumber(text)]] : [];
    }),
  );
}
