- id: nurse
  title: Nurse
  sector: health
  synonyms:
    [Staff nurse, Registered nurse, Adult nurse, Mental health nurse, Children's nurse, Community nurse,
     Midwife, Healthcare assistant]
  keywords: [nursing, rgn, rmn, midwifery]
  core_skills:
    [Patient care, Patient assessment, Medicines management, Care planning, Clinical observations,
     Safeguarding, Infection control]
  supporting_skills:
    [Multidisciplinary working, Record keeping, Life support, Wound care, Clinical handover, Venepuncture,
     Discharge planning, End-of-life care, Electronic patient records, Catheter care, Dementia care,
     Clinical audit, Health promotion]
  qualifications: [Nursing, Midwifery, NMC]

- id: pharmacist
  title: Pharmacist
  sector: health
  synonyms: [Clinical pharmacist, Community pharmacist, Pharmacy technician]
  keywords: [pharmacy]
  core_skills: [Dispensing, Medicines management, Patient counselling, Pharmacology, Attention to detail]
  supporting_skills:
    [Clinical audit, Prescribing, Multidisciplinary working, Health promotion, Inventory management,
     Standard operating procedures, Patient care, Confidentiality]
  qualifications: [Pharmacy, MPharm, GPhC]

- id: physiotherapist
  title: Physiotherapist
  sector: health
  synonyms: [Occupational therapist, Sports therapist]
  keywords: [physio, physiotherapy, occupational therapy]
  core_skills:
    [Patient assessment, Rehabilitation, Care planning, Clinical reasoning, Musculoskeletal therapy]
  supporting_skills:
    [Respiratory care, Multidisciplinary working, Record keeping, Health promotion, Evidence-based practice,
     Discharge planning, Case management, Safeguarding, Patient care]
  qualifications: [Physiotherapy, Occupational therapy, HCPC]

- id: assistant_psychologist
  title: Assistant psychologist
  sector: health
  synonyms:
    [Psychological wellbeing practitioner, Clinical psychologist, Mental health support worker, Counsellor]
  keywords: [psychologist, psychology, mental health practitioner]
  core_skills:
    [Psychological assessment, Mental health support, Psychological therapies, Risk assessment, Research]
  supporting_skills:
    [Safeguarding, Statistics, SPSS, Record keeping, Multidisciplinary working, Empathy, Report writing,
     Clinical audit, Reflective practice]
  qualifications: [Psychology, BPS]

- id: doctor
  title: Doctor
  sector: health
  synonyms: [Foundation doctor, Resident doctor, Physician associate, Paramedic]
  keywords: [medicine, physician, clinical fellow, gp]
  core_skills: [Patient assessment, Clinical reasoning, Patient care, Life support, Multidisciplinary working]
  supporting_skills:
    [Prescribing, Venepuncture, Clinical audit, Teaching, Record keeping, Clinical handover, Research,
     Safeguarding]
  qualifications: [Medicine, MBBS, MBChB, GMC]

- id: healthcare_manager
  title: Healthcare manager
  sector: health
  synonyms: [NHS management trainee, Health service manager, Public health officer]
  keywords: [nhs management, healthcare management, public health]
  core_skills: [Process improvement, Stakeholder management, Leadership, Data analysis, Project management]
  supporting_skills:
    [Budgeting, Clinical audit, Change management, People management, Health promotion, Reporting,
     Policy analysis, Excel]
  qualifications: [Health management, Public health, Business]
