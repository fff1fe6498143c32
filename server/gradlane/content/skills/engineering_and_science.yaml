# Skills by kind. The fields are described in analysis/matching/skills.py.
tool:
  CAD: {aliases: [computer-aided design, 3d modelling, creo, siemens nx, fusion 360]}
  AutoCAD: {aliases: [civil 3d], implies: [CAD]}
  SolidWorks: {aliases: [autodesk inventor], implies: [CAD]}
  CATIA: {implies: [CAD]}
  Revit: {aliases: [archicad], implies: [CAD, BIM]}
  SketchUp: {aliases: [vectorworks], ambiguous_terms: [Rhino], implies: [CAD]}
  ANSYS: {aliases: [abaqus, nastran], implies: [Finite element analysis]}
  Aspen HYSYS: {aliases: [hysys, aspen plus], implies: [Process simulation]}
  LabVIEW: {}
  LTspice: {aliases: [pspice, multisim], implies: [Circuit design]}
  VHDL: {aliases: [verilog, fpga]}
  GIS: {aliases: [arcgis, qgis, geographic information systems]}
  Microsoft Project: {aliases: [ms project, primavera, asta powerproject], implies: [Project planning]}
  CostX: {implies: [Quantity take-off]}
  GraphPad Prism: {aliases: [graphpad], implies: [Statistics]}
  LIMS: {aliases: [laboratory information management system]}
  NVivo: {implies: [Qualitative research]}
practice:
  Mechanical design: {aliases: [design for manufacture, dfm, machine design, component design]}
  Technical drawing:
    aliases: [engineering drawing, gd&t, tolerancing, detail drawing, construction drawing, drawings]
  Finite element analysis: {aliases: [fea, finite element, stress analysis]}
  Computational fluid dynamics: {aliases: [cfd, openfoam], implies: [Fluid mechanics]}
  Fluid mechanics: {aliases: [fluid dynamics, hydraulics]}
  Thermodynamics: {aliases: [heat transfer, heat exchanger]}
  Aerodynamics: {aliases: [wind tunnel, flight dynamics, propulsion]}
  Materials science: {aliases: [materials selection, material selection, composites, materials testing]}
  Prototyping: {aliases: [prototype, prototyped, 3d printing, additive manufacturing]}
  Manufacturing processes: {aliases: [cnc, machining, injection moulding, fabrication, production line]}
  Testing and validation:
    aliases:
      [test rig, verification and validation, design verification, commissioning, fatigue testing,
       tensile testing]
  Systems engineering: {}
  Structural analysis: {aliases: [structural design, structural calculation, structural engineering, tekla]}
  Geotechnics: {aliases: [geotechnical, soil mechanics, foundation design]}
  Eurocodes: {aliases: [eurocode, british standards, dmrb]}
  BIM: {aliases: [building information modelling]}
  Site experience:
    aliases: [site inspection, site visit, site supervision, setting out, site survey, land surveying]
  Drainage design: {aliases: [suds, flood risk, highway design]}
  Circuit design: {aliases: [circuit analysis, analogue electronics, digital electronics, electronics design]}
  PCB design: {aliases: [pcb, altium, kicad], implies: [Circuit design]}
  Embedded systems: {aliases: [microcontroller, firmware, arduino, raspberry pi, stm32]}
  Power systems: {aliases: [power electronics, high voltage, power distribution]}
  Control systems: {aliases: [plc programming, scada, process control, pid control]}
  Signal processing: {aliases: [dsp]}
  Process design: {aliases: [process engineering, p&id, process flow diagram, plant design, scale-up]}
  Process simulation: {aliases: [process modelling]}
  Mass and energy balances: {aliases: [mass balance, energy balance]}
  Process safety: {aliases: [hazop, comah]}
  Lean:
    aliases: [lean manufacturing, six sigma, kaizen, 5s]
    ambiguous_terms: [Lean]
    implies: [Process improvement]
  Root cause analysis: {aliases: [root cause, fmea, 8d, five whys], implies: [Problem solving]}
  Quality control: {aliases: [quality assurance, quality management, iso 9001, qc, quality check]}
  Health and safety: {aliases: [h&s, coshh, nebosh, iosh, cscs, cdm regulations, manual handling]}
  Technical writing:
    aliases: [technical report, technical documentation, scientific writing, lab report]
    implies: [Report writing]
  Cost estimating: {aliases: [cost estimate, cost estimation, cost planning, cost plan]}
  Quantity take-off: {aliases: [bill of quantities, bills of quantities, nrm]}
  Construction contracts:
    aliases: [jct, nec3, nec4, final account, interim valuation]
    implies: [Contract management]
  Building regulations: {aliases: [building control, riba stages, riba plan of work]}
  Architectural design: {aliases: [concept design, design development, model making]}
  Sustainability: {aliases: [net zero, carbon footprint, breeam, esg, life cycle assessment, embodied carbon]}
  Environmental impact assessment: {aliases: [eia, environmental assessment, contaminated land]}
  Environmental legislation: {aliases: [environmental regulation, environmental law, iso 14001]}
  Fieldwork:
    aliases: [field work, field survey, ecological survey, habitat survey, soil sampling, water sampling]
  Laboratory techniques:
    aliases: [laboratory skills, lab skills, lab techniques, wet lab, pipetting, titration, assay]
  Sample preparation: {aliases: [sample processing, specimen handling, specimen reception]}
  PCR:
    aliases: [qpcr, rt-pcr, polymerase chain reaction]
    implies: [Molecular biology, Laboratory techniques]
  Molecular biology:
    aliases:
      [dna extraction, rna extraction, cloning, crispr, gel electrophoresis, western blot, western blotting]
    implies: [Laboratory techniques]
  Cell culture: {aliases: [tissue culture, cell line], implies: [Laboratory techniques]}
  Aseptic technique: {aliases: [antt, sterile technique, aseptic non-touch technique]}
  ELISA: {aliases: [immunoassay, flow cytometry], implies: [Laboratory techniques]}
  Microscopy: {aliases: [confocal], implies: [Laboratory techniques]}
  Microbiology: {}
  Haematology: {aliases: [hematology, blood transfusion]}
  Histology: {aliases: [histopathology]}
  Clinical biochemistry: {aliases: [clinical chemistry]}
  Chromatography:
    aliases: [hplc, gc-ms, lc-ms, uplc]
    implies: [Analytical chemistry, Laboratory techniques]
  Spectroscopy:
    aliases: [nmr, ftir, uv-vis, mass spectrometry]
    implies: [Analytical chemistry, Laboratory techniques]
  Analytical chemistry: {aliases: [method validation, method development]}
  Organic synthesis:
    aliases: [synthetic chemistry, organic chemistry, synthesised compounds]
    implies: [Laboratory techniques]
  Good laboratory practice: {aliases: [glp, gmp, good manufacturing practice, iso 15189, iso 17025]}
  Standard operating procedures: {aliases: [sop, sops]}
  Experimental design: {aliases: [design of experiments, designed experiments, study design]}
  Good clinical practice: {aliases: [ich-gcp, ich gcp]}
  Clinical trials: {aliases: [clinical research, clinical study, clinical studies]}
  Research ethics: {aliases: [ethics application, ethical approval, ethics approval, informed consent]}
  Literature review: {aliases: [systematic review, evidence review, meta-analysis], implies: [Research]}
  Data collection:
    aliases: [collected data, data gathering, participant recruitment, recruited participants]
