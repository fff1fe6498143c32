# A heading is any sequence of these terms. Spaces, case and punctuation are ignored.

# The last subject decides the section: "Project experience" is experience.
subjects:
  contact:
    [contact, contacts, contact me, contact me at, get in touch, reach me, personal details, personal information, personal info,
     personal data, links, social, socials, social media, find me online, online presence, follow me, connect with me, coordinates]
  summary:
    [about me, about myself, objective, objectives, statement, career goal, career goals, career aim, career aims,
     career aspirations, bio, biography, introduction, intro, who i am, who am i, research interests,
     research interest, summary of qualifications, qualifications summary, qualification summary,
     qualifications profile, highlights of qualifications, a bit about me, a little about me, in brief, hello, self evaluation]
  experience:
    [experience, experiences, employment, employments, work history, career history, job history,
     professional history, professional background, career background, career to date, work summary, positions,
     appointments, internship, internships, placement, placements, jobs, volunteering, volunteer work,
     voluntary work, other work, part time work, paid work, previous work, relevant work, legal work, charity work,
     community service, community involvement, position of responsibility, positions of responsibility,
     roles of responsibility, vacation schemes, mini pupillages, pro bono, rotations, apprenticeships,
     where i have worked, where ive worked, military service, teaching practice, clinical practice,
     leadership roles, industrial training, year in industry]
  education:
    [education, educations, educational background, educational history, educational details, academic background,
     academic history, academic record, academic details, academic profile, academic credentials, academic career,
     academics, qualifications, qualification, degrees, studies, schooling, scholastic record, coursework,
     course work, modules, where i studied, academic training, academic formation]
  skills:
    [skill, skills, skillset, skillsets, skill set, competencies, competences, competence, competency, expertise,
     strengths, abilities, capabilities, proficiencies, proficiency, tech stack, technology stack,
     toolbox, toolkit, computer literacy, it literacy,
     attributes, qualities, specialities, specialties, specialisms, specialisations, specializations, specialisation, specialization, techniques,
     what i know, technical summary, technical profile, technical background, knowledge, know how]
  projects: [project, projects, portfolio, open source, hackathons, dissertation, thesis, project work, case studies]
  awards:
    [award, awards, achievement, achievements, accomplishments, honours, honors, prizes, scholarships, grants,
     fellowships, funding, recognition, distinctions, most proud of, career highlights, competitions]
  certifications:
    [certification, certifications, certificate, certificates, licences, licenses, licensure, training, trainings,
     courses, accreditations, credentials, professional development, cpd, registration, registrations,
     professional qualifications, additional qualifications, other qualifications, workshops]
  publications:
    [publication, publications, papers, articles, presentations, talks, conferences, patents, posters, preprints,
     books, proceedings, exhibitions]
  languages: [language, languages, languages spoken]
  interests:
    [interest, interests, hobby, hobbies, pastimes, passions, spare time, free time, outside work, outside of work]
  references: [reference, references, referees, referee, testimonials, recommendations]
  miscellaneous:
    [memberships, membership, affiliations, associations, declaration, miscellaneous, misc, availability,
     driving licence, committees, additional information, additional info, other information, further information,
     additional details, philosophy, right to work, desired employment, desired position]

# Each of these heads the skills section, or one category within it.
skill_categories:
  [technologies, tools, stack, frameworks, libraries, platforms, databases, programming languages, computer languages,
   operating systems, laboratory techniques]

# These decide the section only when there is no subject: "Skills summary" is skills.
fallback_subjects:
  contact: [details, info, information, address, profiles]
  summary: [summary, profile, about, overview, synopsis, highlights]
  experience: [work, career, leadership, volunteer, teaching, research, roles, responsibility]
  education: [academic]
  skills: [technical, software, programming, computing, technology, it]
  interests: [activities, extracurricular, extracurriculars, societies, involvement, sports]
  miscellaneous: [additional, other, others, service, outreach]

modifiers:
  [my, of, in, the, key, core, main, top, relevant, related, selected, select, recent, previous, past, prior, current,
   further, higher, secondary, formal, professional, personal, executive, educational, working, job, industry,
   industrial, commercial, business, practical, clinical, legal, nursing, medical, laboratory, lab, engineering,
   marketing, finance, financial, design, creative, sales, retail, management, managerial, customer, voluntary,
   community, campus, university, school, college, student, graduate, undergraduate, postgraduate, part time, full time, paid,
   unpaid, summer, freelance, international, transferable, soft, hard, interpersonal, communication,
   organisational, organizational, analytical, digital, computer, tech, ict, data, coding, development,
   general, special, specialist, area, areas, history, background, record, held, timeline, journey, side, notable,
   featured, significant, major, foreign, spoken, journal, conference, peer reviewed, invited, extra curricular,
   co curricular, continuing, scholastic, employability, scientific, editorial, functional, brief, short, domain,
   continued, cont, contd, and]
