- id: marketing_executive
  title: Marketing executive
  sector: marketing
  synonyms:
    [Marketing assistant, Marketing coordinator, Brand manager, Marketing manager,
     Advertising account executive]
  keywords: [marketing, advertising, brand assistant, marketer]
  core_skills:
    [Campaign management, Social media, Content creation, Copywriting, Marketing analytics, Email marketing]
  supporting_skills:
    [SEO, Google Analytics, Market research, Canva, Adobe Creative Cloud, CRM, Paid advertising,
     Content management systems, Branding, Event management, Excel, Budgeting]
  qualifications: [Marketing, Business, Communications, CIM]

- id: digital_marketer
  title: Digital marketing executive
  sector: marketing
  synonyms:
    [Social media executive, SEO executive, PPC executive, Content marketer, E-commerce executive,
     Social media manager]
  keywords:
    [digital marketing, digital marketer, social media, seo, ppc, paid media, growth marketing,
     performance marketing, e-commerce, content creator]
  core_skills: [SEO, Paid advertising, Social media, Marketing analytics, Content creation, Email marketing]
  supporting_skills:
    [Google Analytics, Google Ads, Copywriting, A/B testing, Content management systems, Campaign management,
     CRM, Canva, E-commerce, Excel, Video editing]
  qualifications: [Marketing, Digital media, CIM]

- id: pr_executive
  title: PR executive
  sector: marketing
  synonyms:
    [Communications officer, Press officer, Public relations officer, PR account executive,
     Communications assistant]
  keywords: [pr, public relations, communications]
  core_skills: [Public relations, Press releases, Copywriting, Social media, Campaign management]
  supporting_skills:
    [Media monitoring, Internal communications, Event management, Client relationships, Content creation,
     Proofreading, Stakeholder management, Research]
  qualifications: [Public relations, Communications, Journalism, English, CIPR]

- id: market_researcher
  title: Market researcher
  sector: marketing
  synonyms: [Research executive, Consumer insight executive, Market research analyst]
  keywords: [market research]
  core_skills: [Market research, Survey design, Quantitative research, Qualitative research, Data analysis]
  supporting_skills:
    [Excel, SPSS, PowerPoint, Report writing, Presentation skills, Data visualisation, Client relationships,
     Statistics]
  qualifications: [Psychology, Marketing, Sociology, Statistics, MRS]
