import { revisitControl, workingCourseSchema } from '@orienteering/core';
import { savedCourse } from '@orienteering/core/testing';
import { describe, expect, it } from 'vitest';
import { applyDetails, detailsOf, type PointDetails } from '../../src/screens/editor/applyDetails';

const loop = revisitControl(workingCourseSchema.parse(savedCourse()), 'again', 0);
const apply = (typed: Partial<PointDetails>) =>
  applyDetails(loop, 0, { ...detailsOf(loop, 0), ...typed });

describe("typing a control's details", () => {
  it('changes nothing when nothing is typed', () => {
    expect(apply({})).toEqual({ course: loop, errors: {} });
  });

  it('pads the code, and changes every visit but reorders only this one', () => {
    const { course } = apply({ code: '31', points: '50', order: '2', coordinates: '59.5, 18.25' });
    expect(course.controls.map(({ code }) => code)).toEqual(['102', '031', '103', '031']);
    expect(course.controls[3]).toMatchObject({ points: 50, lat: 59.5, lon: 18.25 });
  });

  it('puts each error at its field', () => {
    expect(apply({ code: '103', points: '1001', order: '5', coordinates: 'here' }).errors).toEqual({
      code: 'Code 103 is already used at another place.',
      points: 'Enter a whole number from 0 to 1000.',
      order: 'Enter a whole number from 1 to 4.',
      coordinates: 'Enter latitude and longitude, such as 59.3312, 18.0715.',
    });
  });

  it('does not read empty points as 0', () => {
    expect(apply({ points: '' }).errors.points).toBe('Enter a whole number from 0 to 1000.');
  });
});
