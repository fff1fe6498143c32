import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { OptionRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useRegisterInfo } from '@/queries/sponsorRegister';

import { formatRoute, SKILLED_WORKER_ROUTE } from './labels';

const ANY_ROUTE_LABEL = 'Any route';

export function RouteFilter({ value, onChange }: { value: string; onChange: (route: string) => void }) {
  const [isOpen, setIsOpen] = useState(false);
  const routes = new Set(['', SKILLED_WORKER_ROUTE, ...(useRegisterInfo()?.routes ?? [])]);

  function selectRoute(route: string): void {
    setIsOpen(false);
    onChange(route);
  }

  return (
    <>
      <Chip
        icon="document-text-outline"
        label={formatRoute(value) || ANY_ROUTE_LABEL}
        isSelected={value !== ''}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Visa route" onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label="Visa route" gap="sm">
            {[...routes].map((route) => (
              <OptionRow
                key={route}
                title={formatRoute(route) || ANY_ROUTE_LABEL}
                subtitle={route === SKILLED_WORKER_ROUTE ? 'The route for graduate jobs' : undefined}
                isSelected={route === value}
                onPress={() => selectRoute(route)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
