software_engineer:
  technical:
    - How would you track down a bug that appears only in production?
    - What makes a unit test useful, and what would you leave untested?
  situational:
    - A reviewer rejects your pull request and you think they are wrong. What would you do?
  competency:
    - Tell me about a piece of software you built and the hardest problem you solved in it.
  commercial_awareness:
    - How are AI coding tools changing what employers need from software engineers?
frontend_developer:
  technical:
    - How would you find out why a web page loads slowly?
    - How would you make a form accessible to someone using a screen reader?
  situational:
    - A design looks good on a laptop but cannot work on a small phone. What would you do?
  competency:
    - Tell me about an interface you built and improved after feedback.
  commercial_awareness:
    - How does the speed of a website affect a company's revenue?
data_analyst:
  technical:
    - How would you check a new data set before you analyse it?
    - Explain the difference between an inner join and a left join.
  situational:
    - A manager asks you to leave an inconvenient figure out of a report. What would you do?
  competency:
    - Tell me about a time your analysis changed a decision.
  commercial_awareness:
    - How can poor data quality cost a business money?
data_scientist:
  technical:
    - What is overfitting, and how would you detect it?
    - How would you evaluate a model that predicts a rare event?
  situational:
    - Your model performs worse for one group of customers. What would you do?
  competency:
    - Tell me about a model you built and how you tested whether it worked.
  commercial_awareness:
    - When is machine learning a poor investment for a business?
data_engineer:
  technical:
    - How would you design a data pipeline that is safe to run twice?
    - Explain the difference between batch and stream processing.
  situational:
    - An overnight data load fails an hour before a board report is due. What would you do?
  competency:
    - Tell me about a time you automated the cleaning or movement of data.
  commercial_awareness:
    - What should a business weigh before moving its data to the cloud?
cyber_security_analyst:
  technical:
    - Explain the difference between hashing and encryption.
    - How would you decide which vulnerabilities to patch first?
  situational:
    - An employee tells you that they entered their password on a phishing site. What would you do?
  competency:
    - Tell me about a time you investigated a security weakness.
  commercial_awareness:
    - Which recent cyber attack should businesses learn from, and why?
devops_engineer:
  technical:
    - What stages would you put in a deployment pipeline, and why?
    - Explain the difference between a container and a virtual machine.
  situational:
    - Error rates climb ten minutes after a release. What would you do?
  competency:
    - Tell me about a time you automated a manual process.
  commercial_awareness:
    - How can a business control its cloud costs without harming reliability?
qa_engineer:
  technical:
    - How would you test a sign-in page?
    - How would you decide which tests to automate?
  situational:
    - You find a serious bug an hour before a release. What would you do?
  competency:
    - Tell me about a time you found a fault that others had missed.
  commercial_awareness:
    - What does poor software quality cost a business?
it_support_analyst:
  technical:
    - How would you diagnose a laptop that cannot connect to the network?
    - What is DNS, and what happens when it fails?
  situational:
    - A caller who says they are a director demands an urgent password reset. What would you do?
  competency:
    - Tell me about a time you explained a technical fix to someone who was not technical.
  commercial_awareness:
    - How has hybrid working changed what businesses need from IT support?
product_manager:
  technical:
    - How would you decide which feature to build next?
    - How would you measure whether a new feature has succeeded?
  situational:
    - Sales has promised a customer a feature that is not on the roadmap. What would you do?
  competency:
    - Tell me about a time user feedback changed your plan.
  commercial_awareness:
    - Pick a product you use every day. How could it grow its revenue?
