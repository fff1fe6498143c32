- id: laboratory_scientist
  title: Laboratory scientist
  sector: science
  synonyms:
    [Research scientist, Laboratory technician, Lab technician, Biologist, Microbiologist,
     Molecular biologist, Forensic scientist, Food scientist]
  keywords: [scientist, laboratory, lab assistant, research technician, biochemist]
  core_skills:
    [Laboratory techniques, Data analysis, Experimental design, Good laboratory practice, Technical writing,
     Health and safety]
  supporting_skills:
    [PCR, Cell culture, Molecular biology, Microscopy, ELISA, Statistics, Sample preparation,
     Aseptic technique, Standard operating procedures, Literature review, Chromatography]
  qualifications: [Biology, Biochemistry, Biomedical science, Chemistry]

- id: biomedical_scientist
  title: Biomedical scientist
  sector: science
  synonyms: [Clinical scientist, Medical laboratory assistant]
  keywords: [biomedical science, healthcare scientist]
  core_skills:
    [Laboratory techniques, Sample preparation, Quality control, Standard operating procedures,
     Health and safety]
  supporting_skills:
    [Haematology, Microbiology, Histology, Clinical biochemistry, Microscopy, PCR, LIMS,
     Good laboratory practice, ELISA, Aseptic technique]
  qualifications: [Biomedical science, IBMS, HCPC]

- id: chemist
  title: Chemist
  sector: science
  synonyms: [Analytical chemist, Development chemist, Formulation scientist, QC analyst, Materials scientist]
  keywords: [chemistry]
  core_skills: [Analytical chemistry, Chromatography, Spectroscopy, Laboratory techniques, Health and safety]
  supporting_skills:
    [Organic synthesis, Good laboratory practice, Sample preparation, Quality control, Data analysis,
     Technical writing, Standard operating procedures, Experimental design]
  qualifications: [Chemistry, MChem, Pharmaceutical science]

- id: clinical_research_associate
  title: Clinical research associate
  sector: science
  synonyms:
    [Clinical trials assistant, Clinical trial coordinator, Regulatory affairs associate, Medical writer]
  keywords: [clinical research, clinical trials, regulatory affairs]
  core_skills:
    [Clinical trials, Good clinical practice, Data collection, Research ethics, Attention to detail]
  supporting_skills:
    [Regulatory compliance, Standard operating procedures, Record keeping, Technical writing,
     Literature review, Project management, Statistics, Excel]
  qualifications: [Biomedical science, Pharmacology, Biology, Nursing]

- id: environmental_consultant
  title: Environmental consultant
  sector: science
  synonyms: [Sustainability consultant, Environmental scientist, Ecologist, Sustainability analyst, Geologist]
  keywords: [sustainability, environmental, ecology, esg analyst]
  core_skills:
    [Environmental impact assessment, Fieldwork, GIS, Report writing, Data analysis, Sustainability]
  supporting_skills:
    [Environmental legislation, Risk assessment, Excel, R, Stakeholder management, Project management,
     Health and safety, Statistics]
  qualifications: [Environmental science, Geography, Ecology, Geology]

- id: research_assistant
  title: Research assistant
  sector: science
  synonyms: [Research associate, Social researcher, Research officer, PhD researcher]
  keywords: [researcher, research fellow, phd, research analyst]
  core_skills: [Research, Literature review, Data analysis, Data collection, Statistics, Report writing]
  supporting_skills:
    [Qualitative research, Quantitative research, Research ethics, R, SPSS, Python, Survey design,
     Presentation skills, Experimental design]
  qualifications: [Research methods, MRes, MSc]
