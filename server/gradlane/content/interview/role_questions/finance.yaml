accountant:
  technical:
    - How can a profitable company run out of cash?
    - Explain the difference between an accrual and a prepayment.
  situational:
    - A reconciliation will not balance on the last day of the month. What would you do?
  competency:
    - Tell me about a time you found an error in a set of figures.
  commercial_awareness:
    - How is automation changing what clients need from accountants?
auditor:
  technical:
    - What is materiality, and how does it shape an audit?
    - How would you test that a company's revenue is not overstated?
  situational:
    - A client keeps delaying the evidence that you have asked for. What would you do?
  competency:
    - Tell me about a time you challenged information that did not look right.
  commercial_awareness:
    - What should the audit industry learn from recent company failures?
tax_adviser:
  technical:
    - Explain the difference between tax avoidance and tax evasion.
    - Why does taxable profit differ from accounting profit?
  situational:
    - A client asks you to leave some income off their return. What would you do?
  competency:
    - Tell me about a time you explained a complicated rule in plain words.
  commercial_awareness:
    - Which recent tax change matters most to businesses, and why?
financial_analyst:
  technical:
    - How do the three main financial statements link together?
    - How would you investigate a large variance against budget?
  situational:
    - A department head disputes your forecast in a meeting. What would you do?
  competency:
    - Tell me about a spreadsheet model you built to support a decision.
  commercial_awareness:
    - How does inflation affect a company's margins?
investment_banking_analyst:
  technical:
    - Walk me through a discounted cash flow valuation.
    - Explain the difference between enterprise value and equity value.
  situational:
    - You find an error in a pitch book late on the night before the meeting. What would you do?
  competency:
    - Tell me about a time you produced accurate work under intense pressure.
  commercial_awareness:
    - Which recent deal interested you, and did it make sense for the buyer?
investment_analyst:
  technical:
    - Why do bond prices fall when interest rates rise?
    - How would you judge whether a share is undervalued?
  situational:
    - A share you recommended falls by a fifth in one day. What would you do?
  competency:
    - Tell me about a time your research changed your own view.
  commercial_awareness:
    - Which company would you invest in today, and what is the main risk?
actuary:
  technical:
    - How would you price a new insurance product?
    - Why does the discount rate matter to a pension scheme?
  situational:
    - A colleague asks you to use a more optimistic assumption than the data supports. What would you do?
  competency:
    - Tell me about a time you explained a statistical result to a non-specialist.
  commercial_awareness:
    - How is climate change affecting the insurance market?
risk_analyst:
  technical:
    - Explain the difference between credit, market and operational risk.
    - What is stress testing, and what are its limits?
  situational:
    - A profitable team has breached a risk limit and asks you to wait before reporting it. What would you do?
  competency:
    - Tell me about a time you spotted a risk before it became a problem.
  commercial_awareness:
    - Which emerging risk should the banking industry take more seriously?
