- id: verbal-07
  title: Hybrid working
  text: >-
    Since January, staff at Lorimer Insurance have been required to spend at least two days a week in
    the office. Employees in their first six months must attend on four, and the only staff exempt from
    both rules are those recruited on fully remote contracts. The company has given up two of the five
    equally sized floors that it used to lease, and desks must now be booked in advance. Wednesday is
    the busiest day, when demand for desks regularly exceeds supply; Friday is the quietest. An internal
    survey found that 71% of respondents felt more productive at home, although the company has not measured
    output by location. Several managers have expressed concern that junior colleagues are learning more
    slowly than their predecessors did. The policy will be reviewed in December, and the board has promised
    to consult staff before making any change.
  items:
    - id: verbal-07-1
      topic: quantities
      statement: >-
        Lorimer has reduced the floor space that it leases by 40%.
      answer: 'true'
      explanation: >-
        It has given up two of five equally sized floors, and two fifths is 40%.
    - id: verbal-07-2
      topic: fact_and_opinion
      statement: >-
        Most Lorimer employees produce more at home than in the office.
      answer: cannot_say
      explanation: >-
        The survey recorded how respondents felt. Output has not been measured by location.
    - id: verbal-07-3
      topic: inference
      statement: >-
        There are days when not everyone who wants a desk can have one.
      answer: 'true'
      explanation: >-
        Demand for desks regularly exceeds supply on Wednesdays, so some people must go without.
    - id: verbal-07-4
      topic: scope
      statement: >-
        The four-day rule applies to every new employee, whatever their contract.
      answer: 'false'
      explanation: >-
        Staff recruited on fully remote contracts are exempt from both rules, including the one for new
        employees.
- id: verbal-08
  title: Anonymous applications
  text: >-
    For its latest graduate intake, the consultancy Verity Rowe removed names and universities from application
    forms before assessors read them. Degree subjects and grades remained visible. The proportion of interviewees
    who came from state schools rose from 52% to 64%, while the total number of interviews was the same
    as in the previous year. The firm had also, for the first time, advertised at 20 additional universities.
    Interviews themselves were conducted face to face, and interviewers were given each candidate's name
    but not their university. The recruitment director described the results as encouraging but said that
    it was too early to draw conclusions from a single year. Preparing the anonymous forms was done by
    hand and added a week to the process. The firm has since bought software to do this, and will use
    it for the next intake.
  items:
    - id: verbal-08-1
      topic: detail
      statement: >-
        Assessors reading the forms could not see what grades applicants had achieved.
      answer: 'false'
      explanation: >-
        Only names and universities were removed. Degree subjects and grades remained visible.
    - id: verbal-08-2
      topic: quantities
      statement: >-
        More state-school candidates were interviewed than in the previous year.
      answer: 'true'
      explanation: >-
        Their share rose from 52% to 64% of an unchanged total, so their number must have risen.
    - id: verbal-08-3
      topic: fact_and_opinion
      statement: >-
        The recruitment director considers that the results prove the method works.
      answer: 'false'
      explanation: >-
        The director called them encouraging but said that it was too early to draw conclusions.
    - id: verbal-08-4
      topic: cause_and_effect
      statement: >-
        Removing names and universities caused the change in the mix of interviewees.
      answer: cannot_say
      explanation: >-
        The firm also advertised more widely that year, and the passage does not say which change, if
        either, was responsible.
- id: verbal-09
  title: Apprenticeships
  text: >-
    Castlegate Construction takes on 50 apprentices each September. They spend four days a week on site
    and one at a local college, and the company pays all of their tuition fees. The programme lasts three
    years. Historically, about a fifth of each intake has left before the end, most of them during the
    first year. Exit interviews showed that the cost of travelling to distant sites was the most common
    reason, which prompted the company to introduce a free minibus last year. Every apprentice who completes
    the programme and passes the final assessment is offered a permanent job. Those who fail the assessment
    may retake it once. The training manager maintains that former apprentices make better supervisors
    than people recruited from outside. At present, seven of the company's twelve site managers began
    their careers as Castlegate apprentices.
  items:
    - id: verbal-09-1
      topic: cause_and_effect
      statement: >-
        Feedback from departing apprentices led to the introduction of the minibus.
      answer: 'true'
      explanation: >-
        The passage says that the findings of the exit interviews prompted the company to introduce it.
    - id: verbal-09-2
      topic: inference
      statement: >-
        Fewer apprentices have left early since the minibus was introduced.
      answer: cannot_say
      explanation: >-
        That was presumably the aim, but no figures are given for the period since it began.
    - id: verbal-09-3
      topic: quantities
      statement: >-
        Historically, more apprentices have left in the second year than in the first.
      answer: 'false'
      explanation: >-
        Most of those who leave do so in the first year, so the second year cannot account for more.
    - id: verbal-09-4
      topic: scope
      statement: >-
        An apprentice who fails the final assessment twice is never given a job at Castlegate.
      answer: cannot_say
      explanation: >-
        Passing guarantees an offer, but the passage does not say that passing is the only way to obtain
        a job.
- id: verbal-10
  title: Shift patterns
  text: >-
    Nurses on four wards at St Aldric's Hospital moved from eight-hour to twelve-hour shifts for a year,
    while the hospital's other wards kept the old pattern. Total weekly hours did not change, so the nurses
    involved worked fewer days. The longer shifts reduced the number of daily handovers from three to
    two. This mattered to managers because an earlier audit had traced many errors to information being
    lost at handover. At the end of the year, recorded errors on the four wards were no higher and no
    lower than before. Two thirds of the nurses in the trial wished to keep the longer shifts, though
    support was weaker among those aged over 50. The nurses' union has warned that tiredness may build
    up over several years. The hospital will now let each ward choose its own pattern by majority vote.
  items:
    - id: verbal-10-1
      topic: cause_and_effect
      statement: >-
        Having fewer handovers brought down the total of recorded errors on the four wards.
      answer: 'false'
      explanation: >-
        Recorded errors were no lower than before, so there was no fall in the total for handovers to
        explain.
    - id: verbal-10-2
      topic: detail
      statement: >-
        Nurses in the trial worked more hours each week than they had before.
      answer: 'false'
      explanation: >-
        Shifts were longer but total weekly hours did not change, because the nurses worked fewer days.
    - id: verbal-10-3
      topic: quantities
      statement: >-
        Most of the nurses aged over 50 wanted to return to eight-hour shifts.
      answer: cannot_say
      explanation: >-
        Their support was weaker, but weaker than two thirds could be either above or below half.
    - id: verbal-10-4
      topic: fact_and_opinion
      statement: >-
        The union has raised a concern about effects that a one-year trial might not reveal.
      answer: 'true'
      explanation: >-
        It warned that tiredness may build up over several years, which is longer than the trial lasted.
- id: verbal-11
  title: Mentoring
  text: >-
    The mentoring scheme at Ellory Bank is open to any employee who has completed probation. Participation
    is voluntary, and each participant is paired with a mentor who is at least two grades more senior
    and works in a different department. Pairs are expected to meet monthly for a year. What they discuss
    is confidential, and mentors take no part in decisions about their partner's pay or promotion. A review
    found that participants were promoted, on average, eight months sooner than colleagues who had not
    taken part. Its authors cautioned that ambitious employees may be more likely to volunteer. Demand
    currently exceeds the supply of mentors, and the waiting time has reached five months. To shorten
    it, the bank has begun allowing each mentor to take two partners rather than one. Mentors receive
    a day's training but no additional pay.
  items:
    - id: verbal-11-1
      topic: cause_and_effect
      statement: >-
        Being mentored speeds up an employee's promotion at Ellory Bank.
      answer: cannot_say
      explanation: >-
        Participants were promoted sooner, but they chose to take part and may have been more ambitious.
        Cause is not established.
    - id: verbal-11-2
      topic: detail
      statement: >-
        The bank trains its mentors but does not pay them extra for the role.
      answer: 'true'
      explanation: >-
        The last sentence says that mentors receive a day's training but no additional pay.
    - id: verbal-11-3
      topic: scope
      statement: >-
        A participant can be paired with a senior manager from their own department.
      answer: 'false'
      explanation: >-
        Each mentor must work in a different department from the participant, however senior they are.
    - id: verbal-11-4
      topic: inference
      statement: >-
        Some eligible employees who want a mentor cannot be given one straight away.
      answer: 'true'
      explanation: >-
        Demand exceeds the supply of mentors and there is a five-month wait.
- id: verbal-12
  title: Workplace pensions
  text: >-
    Until 2020, employees of Garrow Retail had to apply to join its pension scheme, and only 38% did so.
    Since then, all new and existing employees have been enrolled automatically, although they remain
    free to leave. Membership now stands at 89%. Members pay in 4% of their salary unless they choose
    a higher rate; lower rates are not permitted. The company matches each member's contribution up to
    a limit of 6% of salary. Nine in ten members have stayed at the starting rate. The scheme's trustees
    worry that employees take this rate as a recommendation, when in the trustees' view it is too low
    to provide a comfortable retirement. Employees under 25 are more likely to leave the scheme than any
    other age group. Next year, Garrow will begin sending every member an annual forecast of their retirement
    income.
  items:
    - id: verbal-12-1
      topic: inference
      statement: >-
        Most members receive less from the company than it is prepared to contribute.
      answer: 'true'
      explanation: >-
        Nine in ten pay 4% and so receive 4%, although the company would match up to 6%.
    - id: verbal-12-2
      topic: scope
      statement: >-
        A member who pays in 8% of salary receives the same amount from the company.
      answer: 'false'
      explanation: >-
        The company matches contributions only up to 6% of salary, so this member would receive 6%.
    - id: verbal-12-3
      topic: fact_and_opinion
      statement: >-
        The trustees believe that the rate paid by most members is inadequate for a comfortable retirement.
      answer: 'true'
      explanation: >-
        Most members pay the starting rate, and the passage gives the trustees' view that this rate is
        too low for that purpose.
    - id: verbal-12-4
      topic: quantities
      statement: >-
        Employees under 25 make up the majority of those who leave the scheme.
      answer: cannot_say
      explanation: >-
        They are the group most likely to leave, but we do not know how large that group is. A rate is
        not a share of the total.
