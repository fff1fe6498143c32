# Skills by kind. The fields are described in analysis/matching/skills.py.
tool:
  Python: {aliases: [python3], implies: [Programming]}
  Java: {implies: [Programming]}
  JavaScript: {aliases: [js, ecmascript, es6], implies: [Programming]}
  TypeScript: {implies: [JavaScript, Programming]}
  C: {aliases: [c programming, embedded c], ambiguous_terms: [C], implies: [Programming]}
  C++: {aliases: [cpp], implies: [Programming]}
  C#: {aliases: [c sharp, csharp], implies: [Programming]}
  Go: {aliases: [golang], ambiguous_terms: [Go], implies: [Programming]}
  R: {aliases: [rstudio, r studio, tidyverse, ggplot2, dplyr, r shiny], ambiguous_terms: [R]}
  Rust: {ambiguous_terms: [Rust], implies: [Programming]}
  Swift: {aliases: [swiftui], ambiguous_terms: [Swift], implies: [Programming]}
  Kotlin: {implies: [Programming]}
  Ruby: {aliases: [ruby on rails], ambiguous_terms: [Ruby], implies: [Programming]}
  PHP: {aliases: [laravel], implies: [Programming]}
  Scala: {implies: [Programming]}
  Haskell: {implies: [Programming]}
  MATLAB: {}
  Simulink: {implies: [MATLAB]}
  VBA: {aliases: [visual basic, excel macro]}
  SQL: {aliases: [structured query language, t-sql, pl/sql]}
  PostgreSQL: {aliases: [postgres], implies: [SQL, Databases]}
  MySQL: {aliases: [mariadb], implies: [SQL, Databases]}
  SQL Server: {aliases: [mssql], implies: [SQL, Databases]}
  SQLite: {implies: [SQL, Databases]}
  NoSQL: {aliases: [dynamodb, cassandra, redis], implies: [Databases]}
  MongoDB: {implies: [NoSQL, Databases]}
  HTML: {aliases: [html5]}
  CSS: {aliases: [css3, sass, scss, tailwind]}
  React: {aliases: [react.js, reactjs, next.js], ambiguous_terms: [React], implies: [JavaScript]}
  React Native: {implies: [React, JavaScript, Mobile development]}
  Angular: {aliases: [angularjs], ambiguous_terms: [Angular], implies: [JavaScript]}
  Vue: {aliases: [vue.js, vuejs], implies: [JavaScript]}
  Node.js: {aliases: [nodejs, express.js], ambiguous_terms: [Node], implies: [JavaScript]}
  Django: {implies: [Python]}
  Flask: {ambiguous_terms: [Flask], implies: [Python]}
  FastAPI: {implies: [Python, APIs]}
  Spring Boot: {aliases: [spring framework], implies: [Java]}
  .NET: {aliases: [dotnet, asp.net]}
  GraphQL: {implies: [APIs]}
  Git: {aliases: [github, gitlab, bitbucket, version control]}
  Linux: {aliases: [unix, ubuntu, red hat]}
  Shell scripting: {aliases: [shell script, powershell], ambiguous_terms: [Bash]}
  Docker: {aliases: [containerisation]}
  Kubernetes: {aliases: [k8s]}
  Terraform: {aliases: [infrastructure as code, ansible, cloudformation]}
  AWS: {aliases: [amazon web services, ec2], implies: [Cloud computing]}
  Azure: {aliases: [microsoft azure], implies: [Cloud computing]}
  Google Cloud: {aliases: [gcp], implies: [Cloud computing]}
  Jenkins: {ambiguous_terms: [Jenkins], implies: [CI/CD]}
  GitHub Actions: {implies: [CI/CD, Git]}
  Jira: {aliases: [confluence]}
  Selenium: {implies: [Test automation, Software testing]}
  Cypress: {ambiguous_terms: [Playwright], implies: [Test automation, Software testing]}
  Postman: {ambiguous_terms: [Postman], implies: [APIs]}
  pandas: {implies: [Python]}
  NumPy: {aliases: [scipy], implies: [Python]}
  Matplotlib: {aliases: [seaborn, plotly], implies: [Python, Data visualisation]}
  scikit-learn: {aliases: [sklearn, xgboost], implies: [Python, Machine learning]}
  TensorFlow: {aliases: [keras], implies: [Machine learning, Deep learning]}
  PyTorch: {implies: [Python, Machine learning, Deep learning]}
  Spark: {aliases: [apache spark, pyspark, databricks, hadoop], ambiguous_terms: [Spark]}
  Airflow: {aliases: [apache airflow], ambiguous_terms: [Airflow], implies: [Data pipelines]}
  dbt: {ambiguous_terms: [dbt], implies: [SQL, Data modelling]}
  Kafka: {aliases: [apache kafka], ambiguous_terms: [Kafka]}
  Snowflake: {implies: [Data warehousing]}
  BigQuery: {aliases: [redshift], implies: [SQL, Data warehousing]}
  Power BI: {aliases: [powerbi, dax], implies: [Data visualisation]}
  Tableau: {implies: [Data visualisation]}
  Looker: {aliases: [looker studio, qlik], implies: [Data visualisation]}
  Excel:
    aliases:
      [microsoft excel, ms excel, pivot table, pivottable, vlookup, xlookup, power query, spreadsheet,
       google sheets]
    ambiguous_terms: [Excel]
  PowerPoint: {aliases: [power point, google slides]}
  Word: {aliases: [microsoft word, ms word], ambiguous_terms: [Word]}
  Microsoft Office: {aliases: [ms office, microsoft 365, office 365, google workspace, sharepoint]}
  SPSS: {implies: [Statistics]}
  Stata: {implies: [Statistics]}
  SAS: {ambiguous_terms: [SAS], implies: [Statistics]}
  Active Directory: {aliases: [entra id, azure ad]}
  Windows: {aliases: [windows server], ambiguous_terms: [Windows]}
  ServiceNow: {aliases: [zendesk, ticketing system]}
  SIEM: {aliases: [splunk, microsoft sentinel]}
  Wireshark: {implies: [Networking protocols]}
  Burp Suite: {aliases: [nmap, metasploit, kali linux], implies: [Penetration testing]}
  LaTeX: {ambiguous_terms: [LaTeX]}
practice:
  Programming: {aliases: [coding, software development, software engineering]}
  Object-oriented programming: {aliases: [oop, object-oriented, design patterns], implies: [Programming]}
  Algorithms: {aliases: [data structures, algorithm design]}
  APIs: {aliases: [api, rest api, restful, web services, microservices, endpoint]}
  Databases: {aliases: [database, database design]}
  Software testing:
    aliases:
      [unit test, unit testing, integration test, integration testing, tdd, test-driven development, junit,
       pytest, regression testing, manual testing, contract test, test coverage, test suite, end-to-end test]
    ambiguous_terms: [Jest]
  Test automation:
    aliases: [automated test, automated testing, automation testing]
    implies: [Software testing]
  Test planning: {aliases: [test plan, test case, test script]}
  Debugging:
    aliases: [debugged, bug fixing, bug report, defect tracking, fixed bugs]
    implies: [Problem solving]
  Code review: {aliases: [pull request, pair programming, reviewed code]}
  CI/CD: {aliases: [continuous integration, continuous delivery, continuous deployment, ci pipeline]}
  Agile: {aliases: [scrum, kanban, sprint planning, two-week sprint, sprint review, stand-ups]}
  Cloud computing: {aliases: [cloud infrastructure, cloud platform, cloud services]}
  Web development: {aliases: [web application, web app, front-end, frontend, back-end, backend, full-stack]}
  Responsive design: {aliases: [mobile-first, responsive layout]}
  Web accessibility: {aliases: [wcag, accessibility, screen reader]}
  Mobile development: {aliases: [android, ios, flutter, mobile app]}
  System monitoring: {aliases: [observability, prometheus, grafana, datadog]}
  Automation: {aliases: [automated, automating, automate]}
  Networking protocols: {aliases: [tcp/ip, dns, dhcp, vpn, computer networking, computer networks, ccna]}
  Network security: {aliases: [firewall, intrusion detection], implies: [Cyber security]}
  Cyber security: {aliases: [cybersecurity, information security, security+, iso 27001, cyber essentials]}
  Penetration testing:
    aliases: [pen testing, ethical hacking, capture the flag, ctf, owasp]
    implies: [Cyber security]
  Vulnerability management:
    aliases: [vulnerability assessment, vulnerability scanning, vulnerability scan, vulnerabilities, nessus]
    implies: [Cyber security]
  Incident response:
    aliases:
      [incident management, security incident, threat detection, threat intelligence, digital forensics]
  Technical support:
    aliases: [it support, helpdesk, help desk, service desk, first-line support, 1st line support]
  Troubleshooting:
    aliases: [troubleshoot, fault finding, fault diagnosis, diagnosed faults]
    implies: [Problem solving]
  ITIL: {}
  Data analysis:
    aliases:
      [data analytics, analysing data, analyse data, analysed data, data interpretation,
       quantitative analysis, exploratory analysis]
    implies: [Analytical thinking]
  Data visualisation: {aliases: [dashboard, dashboarding, data viz]}
  Data cleaning:
    aliases: [data cleansing, data wrangling, data quality, data validation, cleaned data, data preparation]
  Data modelling: {aliases: [data model, star schema, schema design]}
  Data pipelines: {aliases: [data pipeline, etl, elt]}
  Data warehousing: {aliases: [data warehouse, data lake]}
  Statistics: {aliases: [statistical, hypothesis testing, probability, anova, bayesian]}
  Regression analysis: {aliases: [regression, logistic regression, linear regression], implies: [Statistics]}
  Machine learning:
    aliases: [ml, predictive modelling, predictive model, random forest, classification model]
  Deep learning: {aliases: [neural network, computer vision], implies: [Machine learning]}
  Natural language processing: {aliases: [nlp, large language model, llm], implies: [Machine learning]}
  A/B testing: {aliases: [a/b test, a/b tested, split testing, split test]}
  Product roadmapping: {aliases: [product roadmap, roadmap, product strategy, product management, backlog]}
  User stories: {aliases: [user story, acceptance criteria]}
