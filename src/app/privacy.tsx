import { LegalDocument, type LegalSection } from '@/components/legal/LegalDocument';

const SECTIONS: LegalSection[] = [
  {
    heading: 'What we store',
    text: 'Your e-mail address, a hash of your password, your goal, skills and time zone. The text of your CVs, with each file’s name and size. Your scores, profile reviews, interview answers, test results, daily plans, applications, monthly usage and purchases.',
  },
  {
    heading: 'What we don’t keep',
    text: 'Your CV file is discarded once its text has been read. Voice recordings are discarded once they are transcribed. We never see your payment details.',
  },
  {
    heading: 'Who sees it',
    text: 'Scoring, feedback and transcription run on our own servers. Nothing is sent to employers, advertisers or outside AI services, and the app has no tracking.',
  },
  {
    heading: 'On your device',
    text: 'The app keeps your sign-in, plan, CV results, tracker and unfinished drafts so that they work offline. Signing out removes them.',
  },
  {
    heading: 'How long we keep it',
    text: 'Until you delete it. You can delete a CV scan or an application at any time. Deleting your account in Settings removes every record from our database at once, and from backups within 30 days.',
  },
  {
    heading: 'Your copy',
    text: 'Settings has “Download your data”, which gives you everything we hold as a JSON file.',
  },
];

export default function PrivacyScreen() {
  return <LegalDocument title="Privacy" sections={SECTIONS} />;
}
