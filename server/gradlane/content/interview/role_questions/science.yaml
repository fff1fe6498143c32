laboratory_scientist:
  technical:
    - Why does an experiment need positive and negative controls?
    - How would you troubleshoot an assay that has stopped working?
  situational:
    - You cannot reproduce a colleague's result. What would you do?
  competency:
    - Tell me about an experiment that failed and what you did next.
  commercial_awareness:
    - What makes it hard to turn a laboratory discovery into a profitable product?
biomedical_scientist:
  technical:
    - Explain the difference between internal quality control and external quality assessment.
    - What can make a blood sample unsuitable for testing?
  situational:
    - An urgent sample arrives with a label that does not match its form. What would you do?
  competency:
    - Tell me about a time you stayed accurate under a heavy workload.
  commercial_awareness:
    - How is automation changing NHS pathology services?
chemist:
  technical:
    - How would you confirm the identity and purity of a compound?
    - Explain how chromatography separates a mixture.
  situational:
    - A batch result falls just outside its specification. What would you do?
  competency:
    - Tell me about a time you improved a reaction or an analytical method.
  commercial_awareness:
    - How is the demand for sustainability changing the chemical industry?
clinical_research_associate:
  technical:
    - What makes consent to a clinical trial informed?
    - Explain the purpose of each phase of a clinical trial.
  situational:
    - You find that a site has not reported a serious adverse event. What would you do?
  competency:
    - Tell me about a time you found an error in someone else's records.
  commercial_awareness:
    - Why are clinical trials so costly, and what could the industry do about it?
environmental_consultant:
  technical:
    - What are the stages of an environmental impact assessment?
    - How would you calculate an organisation's carbon footprint?
  situational:
    - A client asks you to soften a finding that could delay their project. What would you do?
  competency:
    - Tell me about a time you adapted your fieldwork to difficult conditions.
  commercial_awareness:
    - How does biodiversity regulation affect property developers?
research_assistant:
  technical:
    - How would you carry out a literature review?
    - How would you choose between qualitative and quantitative methods?
  situational:
    - Your results contradict your supervisor's hypothesis. What would you do?
  competency:
    - Tell me about a research project you planned and carried out.
  commercial_awareness:
    - How does competition for funding affect the research sector?
