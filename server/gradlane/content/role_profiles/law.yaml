- id: solicitor
  title: Solicitor
  sector: law
  synonyms: [Trainee solicitor, Lawyer, Legal counsel]
  keywords: [training contract, vacation scheme, law, legal]
  core_skills:
    [Legal research, Legal drafting, Commercial awareness, Client relationships, Attention to detail,
     Contract law]
  supporting_skills:
    [Negotiation, Due diligence, Litigation, Document review, Client interviewing, Advocacy, Pro bono,
     Westlaw, LexisNexis, Corporate law, Case management, Employment law, Property law]
  qualifications: [Law, LLB, SQE, PGDL, GDL, LPC]

- id: paralegal
  title: Paralegal
  sector: law
  synonyms: [Legal assistant, Legal executive, Legal secretary, Conveyancer, Legal analyst]
  keywords: [conveyancing]
  core_skills: [Legal research, Legal drafting, Document review, Case management, Attention to detail]
  supporting_skills:
    [Client relationships, Litigation, Due diligence, Westlaw, LexisNexis, Administration, Confidentiality,
     Contract law, Client interviewing, Property law]
  qualifications: [Law, LLB, CILEX, PGDL]

- id: barrister
  title: Barrister
  sector: law
  synonyms: [Pupil barrister, Crown prosecutor]
  keywords: [pupillage]
  core_skills: [Advocacy, Legal research, Legal drafting, Litigation, Client interviewing]
  supporting_skills:
    [Pro bono, Criminal law, Negotiation, Analytical thinking, Westlaw, LexisNexis, Presentation skills,
     Contract law]
  qualifications: [Law, LLB, Bar course, PGDL]

- id: compliance_analyst
  title: Compliance analyst
  sector: law
  synonyms: [Compliance officer, KYC analyst, AML analyst, Financial crime analyst]
  keywords: [compliance, financial crime]
  core_skills:
    [Regulatory compliance, Anti-money laundering, Risk assessment, Attention to detail, Report writing]
  supporting_skills:
    [Due diligence, Data protection, Internal controls, Excel, Investigation, Research, Auditing,
     Stakeholder management]
  qualifications: [Law, Finance, Criminology, ICA]
