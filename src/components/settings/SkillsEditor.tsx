import { useFormikContext } from 'formik';
import { object, string } from 'yup';

import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';

const MAX_SKILL_COUNT = 50;
const MAX_SKILL_LENGTH = 60;

type SkillsValues = { skills: string[]; newSkill: string };

/** The saved skills plus the one still in the text field, unless it is blank or already listed. */
export function mergeSkills({ skills, newSkill }: SkillsValues): string[] {
  const name = newSkill.trim();
  const isListed = skills.some((skill) => skill.toLowerCase() === name.toLowerCase());
  return name === '' || isListed ? skills : [...skills, name];
}

export const skillsSchema = object({
  newSkill: string().test(
    'skill-count',
    `You can list up to ${MAX_SKILL_COUNT} skills. Remove one first.`,
    (newSkill = '', { parent }) => mergeSkills({ skills: parent.skills, newSkill }).length <= MAX_SKILL_COUNT,
  ),
});

export function SkillsEditor() {
  const { values, setValues, setFieldValue, setFieldTouched } = useFormikContext<SkillsValues>();

  async function addSkill(): Promise<void> {
    const errors = await setFieldTouched('newSkill');
    if (!errors?.newSkill) await setValues({ skills: mergeSkills(values), newSkill: '' });
  }

  function removeSkill(name: string): void {
    void setFieldValue(
      'skills',
      values.skills.filter((skill) => skill !== name),
    );
  }

  return (
    <>
      <FormField
        name="newSkill"
        label="Add a skill"
        placeholder="e.g. SQL"
        hint={
          values.skills.length > 0
            ? 'Tap a skill to remove it. A new CV scan replaces this list.'
            : 'Add them one at a time, or scan your CV to fill this list.'
        }
        maxLength={MAX_SKILL_LENGTH}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={addSkill}
        control={<IconButton icon="add-circle" label="Add skill" tone="accent" onPress={addSkill} />}
      />
      <Row gap="sm" isWrapping lineGap="none">
        {values.skills.map((skill) => (
          <Chip
            key={skill}
            role="checkbox"
            isSelected
            icon="close"
            label={skill}
            onPress={() => removeSkill(skill)}
          />
        ))}
      </Row>
    </>
  );
}
