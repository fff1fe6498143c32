import { format, parseISO } from 'date-fns';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { showToast } from '@/stores/toast';
import { useApplications, useTracker } from '@/stores/tracker';
import { LIMITS, type ApplicationContent } from '@/utils/tracker/application';
import { listApplications } from '@/utils/tracker/selectors';

import { STATUS_STYLES } from './labels';

function buildContent(role: Schemas['RoleResponse']): Partial<ApplicationContent> {
  return {
    roleId: role.id,
    company: role.company.slice(0, LIMITS.nameLength),
    title: role.title.slice(0, LIMITS.nameLength),
    url: role.url,
    closingDate: role.closesAt && format(parseISO(role.closesAt), 'yyyy-MM-dd'),
  };
}

/** Save and Apply, for the footer of a role's detail. */
export function RoleActions({ role }: { role: Schemas['RoleResponse'] }) {
  const tracker = useTracker();
  const application = useApplications().find(({ roleId }) => roleId === role.id);

  // The store is read at the moment of the tap, because a second tap can arrive before the next render.
  const findApplication = () =>
    listApplications(tracker.store.getState()).find(({ roleId }) => roleId === role.id);

  function showUndoToast(message: string, undo: () => void): void {
    showToast({ kind: 'success', message, action: { label: 'Undo', onPress: undo } });
  }

  function saveRole(): void {
    if (findApplication()) return;
    const id = tracker.add(buildContent(role));
    showUndoToast('Saved to your tracker.', () => tracker.remove(id));
  }

  async function applyForRole(): Promise<void> {
    // A browser blocks the new tab unless it opens before any await.
    const browserClosed = openBrowserAsync(role.url);
    const existing = findApplication();
    if (existing && existing.status !== 'saved') return;
    const id = existing?.id ?? tracker.add(buildContent(role));
    tracker.edit(id, { status: 'applied' });
    // On iOS the posting covers the app until it is closed, which would hide the toast.
    await browserClosed;
    showUndoToast('Tracked as Applied.', () =>
      existing ? tracker.edit(id, { status: 'saved' }) : tracker.remove(id),
    );
  }

  return (
    <Row isWrapping>
      {application ? (
        <Button
          variant="secondary"
          icon="bookmark"
          label={STATUS_STYLES[application.status].label}
          onPress={() => router.navigate(`/applications/${application.id}`)}
          style={styles.secondary}
        />
      ) : (
        <Button
          variant="secondary"
          icon="bookmark-outline"
          label="Save"
          onPress={saveRole}
          style={styles.secondary}
        />
      )}
      <Button icon="open-outline" label="Apply" onPress={applyForRole} style={styles.primary} />
    </Row>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 5 } });
