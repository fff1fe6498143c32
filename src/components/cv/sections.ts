import type { CvFix, CvScan } from '@/api/cv';
import type { Schemas } from '@/api/types';

export const SECTION_TITLES: Record<Schemas['SectionName'], string> = {
  contact: 'Contact',
  summary: 'Summary',
  experience: 'Experience',
  education: 'Education',
  skills: 'Skills',
};

export function listRankedFixes(scan: CvScan): CvFix[] {
  return scan.sections.flatMap((section) => section.fixes).sort((first, second) => first.rank - second.rank);
}
