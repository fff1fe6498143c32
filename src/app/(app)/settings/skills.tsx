import { Formik } from 'formik';

import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { mergeSkills, SkillsEditor, skillsSchema } from '@/components/settings/SkillsEditor';
import { useSaveProfile } from '@/queries/profile';
import { useUser } from '@/stores/session';

export default function SkillsScreen() {
  const profile = useUser()?.profile;
  const saveProfile = useSaveProfile();
  if (!profile) return null;
  const { targetRole, visaRoute, dailyMinutes, skills } = profile;

  return (
    <Formik
      initialValues={{ skills, newSkill: '' }}
      validationSchema={skillsSchema}
      onSubmit={(values) =>
        saveProfile.mutate({ targetRole, visaRoute, dailyMinutes, skills: mergeSkills(values) })
      }
    >
      <SettingsFormScreen title="Your skills" successMessage="Your skills are saved." mutation={saveProfile}>
        <SkillsEditor />
      </SettingsFormScreen>
    </Formik>
  );
}
