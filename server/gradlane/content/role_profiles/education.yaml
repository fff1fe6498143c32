- id: primary_teacher
  title: Primary teacher
  sector: education
  synonyms: [Primary school teacher, Early years teacher, Class teacher]
  keywords: [ks1 teacher, ks2 teacher, eyfs teacher, primary teaching, primary pgce, reception teacher]
  core_skills:
    [Lesson planning, Behaviour management, Pupil assessment, Safeguarding, National curriculum, Teaching]
  supporting_skills:
    [Phonics, Adaptive teaching, Special educational needs, Working with parents, Small-group support,
     Pastoral care, Communication]
  qualifications: [Primary education, PGCE, QTS]

- id: secondary_teacher
  title: Secondary teacher
  sector: education
  synonyms:
    [Secondary school teacher, Maths teacher, English teacher, Science teacher, History teacher, Lecturer,
     Tutor]
  keywords: [teacher, teaching, pgce, ect]
  core_skills:
    [Lesson planning, Behaviour management, Pupil assessment, Safeguarding, Teaching, National curriculum]
  supporting_skills:
    [Adaptive teaching, Special educational needs, Pastoral care, Working with parents, Mentoring,
     Small-group support, Presentation skills]
  qualifications: [Education, PGCE, QTS]

- id: teaching_assistant
  title: Teaching assistant
  sector: education
  synonyms: [Learning support assistant, SEN teaching assistant, Cover supervisor, Learning mentor]
  keywords: [classroom assistant]
  core_skills:
    [Small-group support, Behaviour management, Safeguarding, Special educational needs, Communication]
  supporting_skills:
    [Phonics, Teaching, National curriculum, Pastoral care, Working with parents, Life support, Empathy]
  qualifications: [Education, Psychology, Childhood studies]
