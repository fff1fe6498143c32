target_role: mechanical enginer
weak: |
  # contact
  Curriculum Vitae
  Aisha Noor
  22 Canal Street, Sheffield | 07700 900333 | aisha.noor@example.com
  Date of birth: 2 May 2004
  # summary
  Enthusiastic and hard-working individual with a passion for how things work and a proven track record of going the extra mile.
  # experience
  Waitress, Bella Cucina	2021 - 2022
  - Duties included taking orders and clearing tables
  Work experience, Don Valley Castings	2024
  - Shadowed the engineers on the shop floor
  - Was involved in various tasks around the workshop
  - Learnt about health and safety
  # education
  BEng Mechanical Engineering, Sheffield Hallam University	2022 - 2025
  # skills
  CAD, maths, teamwork, good with computers
average: |
  # contact
  Aisha Noor
  Sheffield | 07700 900333 | aisha.noor@example.com
  # summary
  Mechanical engineering graduate with a summer placement in manufacturing and an interest in design. Looking to start my career with a company that supports chartership.
  # experience
  Engineering Intern, Don Valley Castings	Jun 2024 - Sep 2024
  - Updated drawings in SolidWorks for the production team
  - Assisted with testing samples and recording the results
  - Produced a report on scrap rates
  Team Member, Formula Student	2023 - 2025
  - Helped to design and build the suspension
  - Machined parts in the university workshop
  # education
  BEng Mechanical Engineering (2:1), Sheffield Hallam University	2022 - 2025
  Final-year project on heat exchangers
  # skills
  SolidWorks, MATLAB, Excel, report writing
strong: |
  # contact
  Aisha Noor
  Sheffield | 07700 900333 | aisha.noor@example.com | linkedin.com/in/aishanoor
  # summary
  MEng graduate with twelve months in a pump maker's design office, taking parts from first sketch to production. Looking for an IMechE-accredited mechanical engineering scheme.
  # experience
  Design Engineer (year in industry), Don Valley Pumps	Aug 2023 - Aug 2024
  - Redesigned a bearing housing in SolidWorks, taking 18% off its mass and £11 off each unit
  - Proved the design by FEA and a 500-hour endurance run; it entered production in May
  - Traced seal failures to a tolerance stack and reissued 14 drawings, ending the warranty claims
  Suspension Lead, Formula Student	2024 - 2025
  - Led four students to deliver the uprights three weeks before the deadline
  - Simulated load cases in ANSYS and validated them with strain gauges on track
  - Persuaded a local firm to machine the parts free of charge
  # education
  MEng Mechanical Engineering, First Class, University of Sheffield	2020 - 2025
  Individual project: modelled battery cooling in MATLAB
  # skills
  SolidWorks, ANSYS, MATLAB, GD&T, DFMEA, lathe and mill, 3D printing
