target_role: audit graduate scheme
weak: |
  # contact
  Daniel Osei
  Reading | 07700 900555 | daniel.osei@example.com
  # summary
  A results-driven, ambitious self-starter who thrives in fast-paced environments and adds value by leveraging synergies to improve outcomes.
  # experience
  Cashier, Value Mart	2022 - 2025
  - Responsible for the till
  - Responsible for dealing with 100s of customers
  - Responsible for stock
  Office temp, Harris & Co	2024
  - General admin and filing
  - Left because the contract was boring
  # education
  BSc Accounting, 2:2, University of Reading	2022 - 2025
  # skills
  Excel 4/5, Word 5/5, hard worker, punctual
average: |
  # contact
  Daniel Osei
  Reading | 07700 900555 | daniel.osei@example.com
  # summary
  Accounting graduate with office experience at a small practice. Numerate and reliable, and keen to study for a professional qualification.
  # experience
  Accounts Intern, Harris & Co	Jul 2024 - Sep 2024
  - Entered invoices into Xero for several clients
  - Helped with bank reconciliations
  - Prepared spreadsheets for the partners
  Cashier, Value Mart	2022 - 2025
  - Served customers and balanced the till at the end of each shift
  - Trained two new cashiers on the tills
  # education
  BSc Accounting and Finance, 2:1, University of Reading	2022 - 2025
  Modules: Financial Reporting, Taxation
  # skills
  Excel, Xero, attention to detail, teamwork
strong: |
  # contact
  Daniel Osei
  Reading | 07700 900555 | daniel.osei@example.com | linkedin.com/in/danielosei
  # summary
  Accounting graduate with five ACA exemptions and a summer spent on statutory audits of owner-managed businesses. Seeking an audit training contract.
  # experience
  Audit Intern, Harris & Co	Jun 2024 - Sep 2024
  - Tested revenue cut-off at three clients and found £48,000 booked in the wrong year, which the client corrected
  - Reconciled 14 bank accounts and cleared items that had been open since the previous year end
  - Built an Excel sampling template that the team still uses
  - Walked through purchasing controls with a finance director and wrote up two weaknesses for the management letter
  Treasurer, Afro-Caribbean Society	2023 - 2024
  - Brought a £9,000 budget back into surplus by moving ticket sales online
  Cashier, Value Mart	2022 - 2025
  - Trusted to cash up eight tills and bank the weekend's takings
  # education
  BSc (Hons) Accounting and Finance, First, University of Reading	2022 - 2025
  Modules: Audit and Assurance (78%), Financial Reporting (74%)
  # skills
  FRS 102 and IFRS, Excel (lookups, pivot tables), Xero, CaseWare
