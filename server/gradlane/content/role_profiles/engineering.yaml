- id: mechanical_engineer
  title: Mechanical engineer
  sector: engineering
  synonyms:
    [Mechanical design engineer, Design engineer, Automotive engineer, Building services engineer,
     Product design engineer]
  keywords: [mechanical engineering, mechanical]
  core_skills:
    [CAD, Mechanical design, Finite element analysis, Technical drawing, Prototyping, Testing and validation]
  supporting_skills:
    [SolidWorks, MATLAB, Thermodynamics, Fluid mechanics, Materials science, Manufacturing processes,
     Computational fluid dynamics, Project management, Python, Root cause analysis, Technical writing]
  qualifications: [Mechanical engineering, Automotive engineering, IMechE]

- id: civil_engineer
  title: Civil engineer
  sector: engineering
  synonyms:
    [Structural engineer, Site engineer, Highways engineer, Geotechnical engineer, Bridge engineer,
     Water engineer]
  keywords: [civil engineering, structural engineering]
  core_skills: [Structural analysis, CAD, Eurocodes, Site experience, Health and safety, Technical drawing]
  supporting_skills:
    [AutoCAD, Revit, BIM, Geotechnics, Drainage design, Project management, Sustainability, Excel,
     Technical writing, Risk assessment]
  qualifications: [Civil engineering, Structural engineering, ICE]

- id: electrical_engineer
  title: Electrical engineer
  sector: engineering
  synonyms:
    [Electronics engineer, Electronic engineer, Hardware engineer, Control systems engineer,
     Power systems engineer, Embedded engineer]
  keywords: [electrical engineering, electronic engineering, electrical]
  core_skills: [Circuit design, Embedded systems, MATLAB, Testing and validation, Control systems]
  supporting_skills:
    [PCB design, Power systems, C, C++, Python, Signal processing, VHDL, CAD, Troubleshooting, LTspice,
     Technical writing]
  qualifications: [Electrical engineering, Electronic engineering, IET]

- id: chemical_engineer
  title: Chemical engineer
  sector: engineering
  synonyms: [Process engineer, Process safety engineer, Energy engineer, Nuclear engineer]
  keywords: [chemical engineering, process engineering]
  core_skills: [Process design, Mass and energy balances, Process simulation, Process safety, Thermodynamics]
  supporting_skills:
    [Fluid mechanics, Control systems, MATLAB, Excel, Process improvement, Health and safety, Data analysis,
     Sustainability, Technical writing]
  qualifications: [Chemical engineering, IChemE]

- id: aerospace_engineer
  title: Aerospace engineer
  sector: engineering
  synonyms: [Aeronautical engineer, Aerodynamicist, Systems engineer, Stress engineer]
  keywords: [aerospace, aerospace engineering, aeronautical engineering]
  core_skills: [Aerodynamics, CAD, MATLAB, Finite element analysis, Testing and validation]
  supporting_skills:
    [Computational fluid dynamics, Systems engineering, Materials science, Python, Simulink, Control systems,
     Thermodynamics, Technical writing, CATIA]
  qualifications: [Aerospace engineering, Aeronautical engineering, Mechanical engineering]

- id: manufacturing_engineer
  title: Manufacturing engineer
  sector: engineering
  synonyms:
    [Production engineer, Quality engineer, Industrial engineer, Continuous improvement engineer,
     Maintenance engineer]
  keywords: [manufacturing, manufacturing engineering]
  core_skills: [Manufacturing processes, Lean, Process improvement, Root cause analysis, Quality control, CAD]
  supporting_skills:
    [Health and safety, Technical drawing, Data analysis, Excel, Project management, Automation, ERP systems,
     Standard operating procedures]
  qualifications: [Manufacturing engineering, Mechanical engineering]

- id: quantity_surveyor
  title: Quantity surveyor
  sector: engineering
  synonyms: [Cost consultant, Estimator, Cost manager]
  keywords: [quantity surveying, qs]
  core_skills: [Cost estimating, Quantity take-off, Construction contracts, Tendering, Excel]
  supporting_skills:
    [Procurement, Budgeting, Negotiation, Site experience, CostX, BIM, Risk management, Supplier management,
     Valuation]
  qualifications: [Quantity surveying, Construction management, RICS]
