import { format, parseISO } from 'date-fns';
import { openBrowserAsync } from 'expo-web-browser';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/IconLine';
import { formatNumber } from '@/utils/format';

type VisaRules = Schemas['VisaRulesResponse'];

function describeShortfall(shortfall: Schemas['SalaryShortfall'], rules: VisaRules): string {
  const general = `£${formatNumber(rules.generalMinimumSalary)}`;
  const newEntrant = `£${formatNumber(rules.newEntrantMinimumSalary)}`;
  return shortfall === 'below_new_entrant_minimum'
    ? `The pay is under the usual Skilled Worker minimum of ${general}, and under the ${newEntrant} for new entrants. Some health and education jobs have lower minimums.`
    : `The pay is under the usual Skilled Worker minimum of ${general}, but meets the ${newEntrant} for new entrants such as recent graduates. The job's going rate can be higher.`;
}

export function VisaSalaryNote({ role }: { role: Schemas['RoleDetailResponse'] }) {
  const { salaryShortfall, visaRules } = role;
  if (!salaryShortfall || !visaRules) return null;
  return (
    <>
      <IconLine icon="alert-circle" tone="gold">
        {describeShortfall(salaryShortfall, visaRules)} Rules as of{' '}
        {format(parseISO(visaRules.asOf), 'MMMM yyyy')}.
      </IconLine>
      <Button
        variant="link"
        icon="open-outline"
        label="Salary rules on GOV.UK"
        onPress={() => openBrowserAsync(visaRules.skilledWorkerUrl)}
      />
    </>
  );
}
