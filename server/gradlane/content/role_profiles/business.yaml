- id: management_consultant
  title: Management consultant
  sector: business
  synonyms:
    [Strategy consultant, Business consultant, Consulting analyst, Strategy analyst, Technology consultant]
  keywords: [consulting, consultancy, management consulting]
  exact_keywords: [consultant]
  core_skills:
    [Problem solving, Data analysis, Presentation skills, Stakeholder management, Excel, Business strategy]
  supporting_skills:
    [PowerPoint, Market research, Financial modelling, Project management, Client relationships,
     Commercial awareness, Leadership, Process improvement, Business cases, Teamwork]
  qualifications: [Economics, Business, Management, Engineering]

- id: business_analyst
  title: Business analyst
  sector: business
  synonyms: [Systems analyst, Business systems analyst, Change analyst, Process analyst]
  keywords: [business analysis]
  core_skills: [Requirements gathering, Process mapping, Stakeholder management, Data analysis, Excel]
  supporting_skills:
    [SQL, Agile, User stories, User acceptance testing, Jira, Process improvement, Business cases, Power BI,
     Presentation skills, Business analysis]
  qualifications: [Business, Information systems, Economics, BCS]

- id: hr_adviser
  title: HR adviser
  sector: business
  synonyms:
    [HR assistant, HR officer, HR administrator, Human resources officer, People adviser,
     Learning and development coordinator]
  keywords: [hr, human resources, people partner, people operations, people coordinator]
  core_skills: [Recruitment, Employee relations, Onboarding, HR policies, Employment law]
  supporting_skills:
    [HR systems, Learning and development, Confidentiality, Data protection, Diversity and inclusion, Excel,
     Payroll, Administration, Communication]
  qualifications: [Human resource management, Business, Psychology, CIPD]

- id: recruitment_consultant
  title: Recruitment consultant
  sector: business
  synonyms: [Recruiter, Talent acquisition coordinator, Resourcer]
  keywords: [recruitment, talent acquisition, headhunter]
  core_skills: [Recruitment, Sales, Business development, Client relationships, Negotiation]
  supporting_skills:
    [CRM, Communication, Interviewing, Customer service, Time management, Adaptability, Market research]
  qualifications: [Business, Psychology]

- id: sales_executive
  title: Sales executive
  sector: business
  synonyms:
    [Business development executive, Sales development representative, Account manager, Account executive,
     Customer success manager, Sales representative]
  keywords: [sales, business development, sdr, customer success]
  core_skills: [Sales, Business development, Client relationships, Negotiation, CRM]
  supporting_skills:
    [Presentation skills, Communication, Customer service, Commercial awareness, Market research, Reporting,
     Adaptability]
  qualifications: [Business, Marketing]

- id: property_surveyor
  title: Property surveyor
  sector: business
  synonyms:
    [Commercial surveyor, Building surveyor, Valuation surveyor, Chartered surveyor, Real estate analyst,
     Property manager]
  keywords: [surveyor, real estate, surveying]
  core_skills: [Valuation, Property management, Market research, Report writing, Client relationships]
  supporting_skills:
    [Negotiation, Excel, Site experience, Financial modelling, Building regulations, Planning policy,
     Commercial awareness, Property law]
  qualifications: [Real estate, Building surveying, Geography, RICS]
