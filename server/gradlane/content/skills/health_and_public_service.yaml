# Skills by kind. The fields are described in analysis/matching/skills.py.
tool:
  Electronic patient records:
    aliases: [electronic patient record, electronic health record, epr, systmone, emis, cerner]
practice:
  Patient care:
    aliases:
      [person-centred care, patient-centred care, personal care, nursing care, cared for, caring for patients,
       bedside care]
  Patient assessment:
    aliases:
      [clinical assessment, abcde, a-e assessment, history taking, clinical examination, triage,
       assessed patients, nursing assessment]
  Clinical observations:
    aliases:
      [news2, vital signs, patient observations, early warning score, deteriorating patient,
       recorded observations, took observations, recognising deterioration]
    implies: [Patient assessment]
  Care planning: {aliases: [care plan, treatment plan, treatment planning, support plan]}
  Medicines management:
    aliases:
      [medication administration, medicines administration, administered medication, administering medication,
       medication round, drug round, medicines round, drug calculation, administered medicines,
       medicines optimisation, medicines reconciliation]
  Infection control: {aliases: [infection prevention, hand hygiene]}
  Safeguarding: {aliases: [child protection, mental capacity act]}
  Life support: {aliases: [basic life support, immediate life support, bls, cpr, resuscitation, first aid]}
  Wound care:
    aliases: [wound dressing, tissue viability, pressure ulcer, pressure area care]
    implies: [Patient care]
  Venepuncture: {aliases: [venipuncture, phlebotomy, cannulation]}
  Catheter care: {aliases: [catheterisation], implies: [Patient care]}
  Discharge planning: {aliases: [discharge plan, discharges, safe discharge]}
  End-of-life care: {aliases: [palliative care, palliative], implies: [Patient care]}
  Dementia care: {aliases: [dementia], implies: [Patient care]}
  Clinical handover: {aliases: [sbar, handover]}
  Multidisciplinary working:
    aliases: [multidisciplinary, multi-disciplinary, mdt, multi-agency, interprofessional]
    implies: [Teamwork]
  Record keeping:
    aliases:
      [clinical documentation, patient records, case notes, accurate records, clinical notes, soap notes,
       case recording]
  Clinical audit: {aliases: [clinical governance, patient safety]}
  Evidence-based practice: {aliases: [nice guidelines, nice guidance]}
  Health promotion: {aliases: [patient education, public health, smoking cessation]}
  Clinical reasoning: {aliases: [differential diagnosis, clinical decision-making, clinical judgement]}
  Prescribing: {aliases: [prescription review]}
  Dispensing: {aliases: [dispensed, dispensary, prescription, accuracy checking]}
  Patient counselling:
    aliases: [counselled patients, patient consultation, medication review, new medicine service]
  Pharmacology: {aliases: [pharmacokinetics, bnf, drug interaction]}
  Rehabilitation: {aliases: [rehab, exercise prescription, exercise programme]}
  Musculoskeletal therapy: {aliases: [musculoskeletal, msk, manual therapy]}
  Respiratory care: {aliases: [cardiorespiratory, respiratory physiotherapy, chest physiotherapy]}
  Mental health support: {aliases: [mental health, emotional support, crisis support, wellbeing support]}
  Psychological assessment:
    aliases:
      [psychometric assessment, cognitive assessment, neuropsychological assessment, formulation,
       outcome measure]
  Psychological therapies:
    aliases:
      [cbt, cognitive behavioural therapy, psychoeducation, guided self-help, motivational interviewing]
  Needs assessment: {aliases: [care act assessment, assessed needs, family assessment, strengths-based]}
  Social care law: {aliases: [care act, children act, mental health act]}
  Reflective practice: {aliases: [clinical supervision, reflective supervision]}
  Teaching: {aliases: [taught, tutoring, tutored, delivered lessons]}
  Lesson planning:
    aliases:
      [lesson plan, planned lessons, scheme of work, schemes of work, planned and taught,
       planned and delivered lessons, sequence of lessons]
  Behaviour management:
    aliases: [classroom management, behaviour policy, behaviour for learning, positive behaviour]
  Pupil assessment:
    aliases: [assessment for learning, formative assessment, summative assessment, marking, pupil progress]
  Adaptive teaching: {aliases: [differentiation, differentiated, scaffolding]}
  Special educational needs:
    aliases: [sen, ehcp, additional needs, autism, dyslexia, eal]
    ambiguous_terms: [SEND]
  National curriculum: {aliases: [curriculum, key stage, ks1, ks2, ks3, ks4, eyfs]}
  Phonics: {aliases: [guided reading, early reading]}
  Pastoral care: {aliases: [form tutor, pastoral support]}
  Working with parents: {aliases: [parents' evening, parent communication, parents and carers]}
  Small-group support: {aliases: [small group, one-to-one support, intervention group, classroom support]}
  Policy analysis:
    aliases:
      [policy development, policy research, public policy, policy paper, policy proposal, policy evaluation,
       policy recommendation]
  Briefing: {aliases: [briefing note, policy brief, ministerial submission, briefed]}
  Public consultation: {aliases: [consultation response, community consultation]}
  Parliamentary process: {aliases: [parliament, parliamentary, select committee, public affairs]}
  Community engagement: {aliases: [outreach, community work, community outreach]}
  Planning policy: {aliases: [nppf, local plan, planning law, town planning, spatial planning]}
  Planning applications:
    aliases: [planning application, development management, planning appeal, planning statement]
  Urban design: {aliases: [masterplanning, placemaking, regeneration]}
  Investigation: {aliases: [investigated, evidence gathering, statement taking]}
  Fundraising: {aliases: [fundraised, fundraiser, donor, sponsorship income]}
  Grant writing: {aliases: [grant application, funding application, funding bid]}
  Volunteer management: {aliases: [volunteer coordination, recruited volunteers, managed volunteers]}
  Impact evaluation: {aliases: [monitoring and evaluation, impact report, programme evaluation]}
