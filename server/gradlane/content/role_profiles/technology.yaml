- id: software_engineer
  title: Software engineer
  sector: technology
  synonyms:
    [Software developer, Backend developer, Backend engineer, Full stack developer, Full stack engineer,
     Programmer, Java developer, Python developer, .NET developer, Mobile developer, App developer,
     Games developer, Application developer, Software development engineer, Embedded software engineer]
  keywords:
    [software engineering, software development, developer, software, swe, backend, ios engineer,
     android engineer]
  exact_keywords: [technology, tech]
  core_skills: [Programming, Git, Software testing, APIs, SQL, Agile]
  supporting_skills:
    [Python, Java, JavaScript, TypeScript, C#, C++, Algorithms, Object-oriented programming, CI/CD, Docker,
     Cloud computing, Linux, Code review, React, Debugging, Databases]
  qualifications: [Computer science, Software engineering, Mathematics, Physics]

- id: frontend_developer
  title: Front-end developer
  sector: technology
  synonyms: [Web developer, Front-end engineer, React developer, UI developer, JavaScript developer]
  keywords: [web development]
  core_skills: [JavaScript, HTML, CSS, React, Git, Responsive design]
  supporting_skills:
    [TypeScript, Web accessibility, APIs, Software testing, Node.js, Figma, Agile, Vue, Angular,
     Web development]
  qualifications: [Computer science, Web development, Software engineering]

- id: data_analyst
  title: Data analyst
  sector: technology
  synonyms:
    [Business intelligence analyst, BI analyst, Insight analyst, Reporting analyst, MI analyst,
     Product analyst, Performance analyst, Statistician]
  keywords:
    [data analytics, analytics, data analysis, bi developer, business intelligence, statistical officer]
  exact_keywords: [data]
  core_skills: [SQL, Excel, Data analysis, Data visualisation, Python, Statistics]
  supporting_skills:
    [Power BI, Tableau, R, Data cleaning, Reporting, Stakeholder management, Presentation skills, Forecasting,
     A/B testing, pandas, Automation, Regression analysis]
  qualifications: [Mathematics, Statistics, Economics, Computer science, Data science]

- id: data_scientist
  title: Data scientist
  sector: technology
  synonyms: [Machine learning engineer, AI engineer, ML engineer, Applied scientist]
  keywords: [data science, machine learning, artificial intelligence]
  core_skills: [Python, Machine learning, Statistics, SQL, Data analysis, Data visualisation]
  supporting_skills:
    [pandas, scikit-learn, Deep learning, Natural language processing, R, Git, Cloud computing, A/B testing,
     Spark, Data cleaning, Regression analysis]
  qualifications: [Data science, Mathematics, Statistics, Computer science, Physics]

- id: data_engineer
  title: Data engineer
  sector: technology
  synonyms: [Analytics engineer, ETL developer, Database developer, Database administrator]
  keywords: [data engineering, sql developer]
  core_skills: [SQL, Python, Data pipelines, Databases, Cloud computing, Data modelling]
  supporting_skills: [Spark, Airflow, dbt, Data warehousing, Git, Docker, Kafka, CI/CD, Data cleaning, Linux]
  qualifications: [Computer science, Data science, Mathematics, Engineering]

- id: cyber_security_analyst
  title: Cyber security analyst
  sector: technology
  synonyms:
    [Security analyst, SOC analyst, Information security analyst, Penetration tester, Security engineer,
     Cyber security consultant]
  keywords: [cyber security, cyber, information security]
  core_skills:
    [Cyber security, Network security, Incident response, Vulnerability management, Linux,
     Networking protocols]
  supporting_skills:
    [SIEM, Penetration testing, Python, Wireshark, Risk assessment, Cloud computing, Shell scripting,
     Data protection, Active Directory, Report writing]
  qualifications: [Cyber security, Computer science, CompTIA Security+]

- id: devops_engineer
  title: DevOps engineer
  sector: technology
  synonyms: [Cloud engineer, Site reliability engineer, Platform engineer, Infrastructure engineer]
  keywords: [devops, sre]
  core_skills: [Linux, Cloud computing, CI/CD, Docker, Git, Shell scripting]
  supporting_skills:
    [Kubernetes, Terraform, Python, System monitoring, Networking protocols, Automation, AWS, Azure, Go,
     Troubleshooting]
  qualifications: [Computer science, Software engineering, Computer networks]

- id: qa_engineer
  title: Test engineer
  sector: technology
  synonyms: [Software tester, QA engineer, QA analyst, Test analyst, Test automation engineer]
  keywords: [qa tester, software test engineer, software testing]
  core_skills: [Software testing, Test automation, Test planning, Debugging, Agile]
  supporting_skills: [Selenium, Cypress, APIs, SQL, Jira, Git, Python, Java, CI/CD, Attention to detail]
  qualifications: [Computer science, Software engineering, ISTQB]

- id: it_support_analyst
  title: IT support analyst
  sector: technology
  synonyms:
    [Service desk analyst, IT technician, IT support engineer, Network engineer, Systems administrator,
     Technical support engineer]
  keywords: [it support, helpdesk, service desk, it analyst, information technology]
  exact_keywords: [it]
  core_skills:
    [Technical support, Troubleshooting, Windows, Microsoft Office, Networking protocols, Customer service]
  supporting_skills:
    [Active Directory, ServiceNow, ITIL, Shell scripting, Linux, Azure, Cyber security, Communication]
  qualifications: [Information technology, Computer science, CompTIA A+]

- id: product_manager
  title: Product manager
  sector: technology
  synonyms: [Product owner, Associate product manager]
  keywords: [product management]
  core_skills: [Product roadmapping, User research, Stakeholder management, Data analysis, Agile]
  supporting_skills:
    [User stories, A/B testing, SQL, Jira, Market research, Wireframing, Presentation skills,
     Requirements gathering, Figma]
  qualifications: [Business, Computer science, Economics]
