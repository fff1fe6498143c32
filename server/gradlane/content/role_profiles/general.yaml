- id: general_graduate
  title: Graduate role
  sector: general
  core_skills: [Communication, Teamwork, Problem solving, Organisation, Analytical thinking]
  supporting_skills:
    [Leadership, Time management, Presentation skills, Research, Excel, Customer service, Report writing,
     Attention to detail, Project management, Commercial awareness, Data analysis, Microsoft Office]
