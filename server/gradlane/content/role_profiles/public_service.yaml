- id: policy_adviser
  title: Policy adviser
  sector: public_service
  synonyms:
    [Policy officer, Policy analyst, Civil servant, Civil Service Fast Stream, Parliamentary assistant,
     Public affairs executive, Local government officer]
  keywords: [policy, civil service, fast stream, public affairs, local government]
  core_skills: [Policy analysis, Research, Briefing, Stakeholder management, Report writing]
  supporting_skills:
    [Data analysis, Public consultation, Parliamentary process, Presentation skills, Project management,
     Qualitative research, Decision making, Economic analysis, Leadership]
  qualifications: [Politics, Public policy, Economics, History, Law]

- id: economist
  title: Economist
  sector: public_service
  synonyms: [Assistant economist, Economic consultant, Economic analyst]
  keywords: [economics]
  core_skills: [Economic analysis, Econometrics, Data analysis, Excel, Report writing]
  supporting_skills:
    [Stata, R, Python, Cost-benefit analysis, Forecasting, Policy analysis, Briefing, Presentation skills,
     Data visualisation]
  qualifications: [Economics, Econometrics]

- id: social_worker
  title: Social worker
  sector: public_service
  synonyms: [Family support worker, Youth worker, Probation officer, Support worker, Housing officer]
  keywords: [social work, asye]
  core_skills:
    [Safeguarding, Needs assessment, Case management, Care planning, Risk assessment,
     Multidisciplinary working]
  supporting_skills:
    [Social care law, Record keeping, Report writing, Empathy, Conflict resolution, Reflective practice,
     Mental health support, Advocacy]
  qualifications: [Social work, Social Work England]

- id: town_planner
  title: Town planner
  sector: public_service
  synonyms: [Planning officer, Urban planner, Transport planner, Planning consultant, Urban designer]
  keywords: [town planning]
  exact_keywords: [planner]
  core_skills: [Planning policy, Planning applications, Report writing, Public consultation, Research]
  supporting_skills:
    [GIS, Urban design, Site experience, Stakeholder management, Sustainability, Negotiation,
     Environmental impact assessment]
  qualifications: [Planning, Geography, RTPI]

- id: police_officer
  title: Police officer
  sector: public_service
  synonyms: [Detective, Police constable, Prison officer, Intelligence analyst]
  keywords: [police, policing, investigator]
  core_skills: [Conflict resolution, Communication, Decision making, Investigation, Community engagement]
  supporting_skills:
    [Safeguarding, Criminal law, Report writing, Risk assessment, Life support, Teamwork, Interviewing,
     Adaptability]
  qualifications: [Policing, Criminology, Law]

- id: charity_officer
  title: Charity officer
  sector: public_service
  synonyms:
    [Fundraiser, Fundraising officer, Volunteer coordinator, Campaigns officer,
     International development officer]
  keywords: [charity, fundraising, international development]
  core_skills: [Fundraising, Community engagement, Stakeholder management, Project management, Communication]
  supporting_skills:
    [Grant writing, Volunteer management, Event management, Impact evaluation, CRM, Campaign management,
     Budgeting, Social media]
  qualifications: [International development, Politics, Sociology]
