import { object, string } from 'yup';

import { LIMITS, type ApplicationContent } from '@/utils/tracker/application';
import { formatNumber } from '@/utils/format';

type ApplicationValues = Pick<ApplicationContent, 'company' | 'title' | 'closingDate'> & {
  url: string;
};

const WEB_URL_PATTERN = /^https?:\/\/[^\s/]+\.[^\s/]+(\/\S*)?$/i;

/** People paste links without the scheme. */
function addUrlScheme(url: string): string {
  return url === '' || url.includes('://') ? url : `https://${url}`;
}

export function buildTextSchema(maxLength: number) {
  return string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`);
}

export const applicationSchema = object({
  company: buildTextSchema(LIMITS.nameLength).required('Enter the company.'),
  title: buildTextSchema(LIMITS.nameLength).required('Enter the job title.'),
  url: buildTextSchema(LIMITS.urlLength).transform(addUrlScheme).matches(WEB_URL_PATTERN, {
    message: 'Enter a web address like https://example.com/job.',
    excludeEmptyString: true,
  }),
});

export function convertToContent({
  company,
  title,
  url,
  closingDate,
}: ApplicationValues): Partial<ApplicationContent> {
  return { company: company.trim(), title: title.trim(), url: addUrlScheme(url.trim()) || null, closingDate };
}
