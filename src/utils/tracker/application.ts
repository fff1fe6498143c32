import type { Schemas } from '@/api/types';

export type ApplicationStatus = Schemas['ApplicationStatus'];
export type Round = Required<Schemas['RoundRequest']>;

/** The fields that the user edits. */
export type ApplicationContent = Pick<
  Schemas['ApplicationResponse'],
  'roleId' | 'company' | 'title' | 'url' | 'status' | 'notes' | 'closingDate'
> & { rounds: Round[] };

export type ApplicationVersion = ApplicationContent &
  Pick<Schemas['ApplicationResponse'], 'id' | 'updatedAt' | 'deletedAt'>;

/** A whole application after an edit, as it is queued and sent. */
export type Change = ApplicationVersion & { changeId: string; previousStatus: ApplicationStatus };

export type TrackedApplication = ApplicationVersion & { isPending: boolean };

export const EMPTY_CONTENT: ApplicationContent = {
  roleId: null,
  company: '',
  title: '',
  url: null,
  status: 'saved',
  notes: '',
  closingDate: null,
  rounds: [],
};

/** The server's limits. Forms enforce them, because a queued edit is sent long after it is typed. */
export const LIMITS = {
  nameLength: 200,
  notesLength: 5000,
  urlLength: 2000,
  roundCount: 30,
  roundTypeLength: 60,
};

export const STATUSES: ApplicationStatus[] = [
  'saved',
  'applied',
  'interviewing',
  'offer',
  'rejected',
  'withdrawn',
];

const STATUSES_BEFORE_OFFER: ApplicationStatus[] = ['applied', 'interviewing', 'offer'];

export function listAllowedStatuses(currentStatus: ApplicationStatus): ApplicationStatus[] {
  return STATUSES.filter((status) => status !== 'offer' || STATUSES_BEFORE_OFFER.includes(currentStatus));
}

export function isInProgress({ status }: { status: ApplicationStatus }): boolean {
  return status !== 'rejected' && status !== 'withdrawn';
}
