import { describe, expect, it } from 'vitest';
import { courseWarnings, revisitControl, workingCourseSchema } from '../../src/index.ts';
import type { CourseDraft } from '../../src/index.ts';
import { controlsAt, savedCourse } from '../support/index.ts';

const courseWith = (overrides: Partial<CourseDraft>) =>
  workingCourseSchema.parse(savedCourse(overrides));

describe('course warnings', () => {
  it('has none for a well spread course, revisits included', () => {
    expect(courseWarnings(revisitControl(courseWith({}), 'again', 0))).toEqual([]);
  });

  it('names both controls whose circles overlap, and not those just clear', () => {
    const controls = controlsAt([200, 0], [229, 0], [200, 200], [200, 231]);
    expect(courseWarnings(courseWith({ controls }))).toEqual([
      { kind: 'overlap', code: '101', otherCode: '102' },
      { kind: 'overlap', code: '102', otherCode: '101' },
    ]);
  });

  it('names a control inside the finish circle', () => {
    const controls = controlsAt([14, 0], [-17, 0]);
    expect(courseWarnings(courseWith({ controls }))).toEqual([
      { kind: 'insideFinish', code: '101' },
    ]);
  });

  it('warns of a radius under 15 m', () => {
    expect(courseWarnings(courseWith({ punchRadiusM: 14 }))).toEqual([{ kind: 'smallRadius' }]);
  });

  it('ignores the circles of controls that only a scan can punch', () => {
    const controls = controlsAt([200, 0], [205, 0]);
    expect(courseWarnings(courseWith({ controls, punchMethod: 'qr', punchRadiusM: 5 }))).toEqual(
      [],
    );
  });
});
