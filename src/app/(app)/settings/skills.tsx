import { Formik } from 'formik';

import { FormScreen } from '@/components/ui/FormScreen';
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
      // The stored profile may be replaced by a newer one after the screen has opened.
      enableReinitialize
      initialValues={{ skills, newSkill: '' }}
      validationSchema={skillsSchema}
      onSubmit={(values) =>
        saveProfile.mutate({ targetRole, visaRoute, dailyMinutes, skills: mergeSkills(values) })
      }
    >
      <FormScreen
        title="Your skills"
        successMessage="Your skills are saved."
        isSaving={saveProfile.isPending}
        isSaved={saveProfile.isSuccess}
      >
        <SkillsEditor />
      </FormScreen>
    </Formik>
  );
}
