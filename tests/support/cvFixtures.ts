import type { CvFix, CvScan } from '@/api/cv';

export const SCAN_ID = '00000000-0000-4000-8000-0000000000c1';

export function buildFix(overrides: Partial<CvFix> = {}): CvFix {
  return {
    id: 'fix-1',
    scanId: SCAN_ID,
    rank: 1,
    section: 'experience',
    text: 'Show what changed because of you',
    quote: 'Responsible for weekly sales reports',
    highlight: 'Responsible for',
    reason: 'A duty says less than a result.',
    rewrite: 'Produced weekly sales reports, which [result].',
    skills: [],
    impact: 9,
    done: false,
    ...overrides,
  };
}

export function buildScan(overrides: Partial<CvScan> = {}, fixes = [buildFix()]): CvScan {
  const sectionNames = ['contact', 'summary', 'experience', 'education', 'skills'] as const;
  return {
    id: SCAN_ID,
    cvId: 'cv-1',
    score: 72,
    scoreChange: null,
    targetRole: 'Graduate Data Analyst',
    roleTitle: 'Data Analyst',
    isRoleKnown: true,
    sections: sectionNames.map((name) => ({
      name,
      status: 'ok',
      score: 80,
      heading: name,
      text: `Text of ${name}`,
      fixes: fixes.filter((fix) => fix.section === name),
    })),
    otherSections: [],
    contact: { name: null, email: null, phone: null, links: [] },
    skills: [],
    formatRisks: [],
    resolvedFixes: [],
    advertMatch: null,
    document: {
      id: 'cv-1',
      fileName: 'cv.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 1000,
      pageCount: 1,
      uploadedAt: '2027-01-04T09:00:00Z',
    },
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}
