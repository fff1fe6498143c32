import { LegalDocument, type LegalSection } from '@/components/legal/LegalDocument';

const SECTIONS: LegalSection[] = [
  {
    heading: 'Guidance, not a guarantee',
    text: 'Scores and feedback are automated coaching. Employers use their own software and judgement, so no score promises an interview or an offer. Our practice questions are original and written by an AI model, and we have no link with any test publisher.',
  },
  {
    heading: 'Visa information',
    text: 'Sponsor checks come from the Home Office register of licensed sponsors, used under the Open Government Licence v3.0. A licence does not mean that an employer will sponsor a given role. Gradlane does not give immigration advice: check GOV.UK or ask a regulated adviser.',
  },
  {
    heading: 'Subscriptions',
    text: 'Paid plans are bought through the App Store and renew monthly until you cancel. Cancel in your App Store account at least 24 hours before the renewal date. Deleting your Gradlane account does not cancel a subscription. Allowances reset on the 1st of each month (UTC) and do not roll over.',
  },
  {
    heading: 'Your account',
    text: 'An account is for one person. What you upload and write stays yours, and you let us process it only to provide the service. Upload only what you have the right to share.',
  },
];

export default function TermsScreen() {
  return <LegalDocument title="Terms" sections={SECTIONS} />;
}
