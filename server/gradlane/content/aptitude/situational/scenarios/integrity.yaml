- id: situational-21
  topic: integrity
  text: >-
    You discover an error in a spreadsheet that you sent to your manager last week. It overstates a projected
    saving by 15%. She is presenting the figure to the board tomorrow. Nobody else has noticed, and the
    correction will take you a few minutes.
  actions:
    - id: a
      text: >-
        Correct the shared copy quietly, so that future reports use the right figure.
      reason: >-
        The board is still given a figure that you know to be wrong.
    - id: b
      text: >-
        Recheck the whole spreadsheet tonight, and tell her just before the meeting.
      reason: >-
        Checking is sensible, but the delay leaves her little time to adjust.
    - id: c
      text: >-
        Tell her now, giving her the corrected figure and the cause of the error.
      reason: >-
        She can correct the presentation in time and knows that she can rely on you.
    - id: d
      text: >-
        Email her a corrected file, with a note that you have updated some figures.
      reason: >-
        The right figure is sent, but she may not realise that it matters.
  most_effective: c
  least_effective: a
  explanation: >-
    Own a mistake as soon as you find it, and bring the correction with you. The cost of an error grows
    once people act on it.
- id: situational-22
  topic: integrity
  text: >-
    You are helping to assess bids from three suppliers. One of them sends you two tickets for a sold-out
    concert. Company policy says that gifts from bidders must be declined and reported to the compliance
    team. You are sure that the tickets would not affect your judgement.
  actions:
    - id: a
      text: >-
        Leave the tickets unused, and mention them to your manager at your next catch-up.
      reason: >-
        You gain nothing, but the supplier believes that the gift was accepted.
    - id: b
      text: >-
        Use the tickets, but ask a colleague to check that your scoring of the bids is fair.
      reason: >-
        This breaks the policy and gives the other bidders grounds to challenge the result.
    - id: c
      text: >-
        Return the tickets with a polite note, and tell the compliance team of the offer.
      reason: >-
        This meets both requirements and protects the fairness of the process.
    - id: d
      text: >-
        Return the tickets with a polite note, and carry on with assessing the three bids.
      reason: >-
        Declining is right, but the offer goes unreported, contrary to the policy.
  most_effective: c
  least_effective: b
  explanation: >-
    Gift rules protect how a decision looks as well as how it is made. Follow both parts: decline and
    report.
- id: situational-23
  topic: integrity
  text: >-
    A friend who works for a competitor asks over dinner whether your firm is bidding for a large hospital
    contract. You are working on the bid, which is confidential. She says that she is only curious and
    will not tell anyone.
  actions:
    - id: a
      text: >-
        Say that her question is improper, and that you had better bring the evening to an end.
      reason: >-
        The bid is protected, but the reaction is excessive and may itself be a hint.
    - id: b
      text: >-
        Say that you never discuss what your firm may be bidding for, and change the subject.
      reason: >-
        A general rule neither confirms nor denies the bid, and is honest.
    - id: c
      text: >-
        Say that your firm is bidding, but that you cannot tell her anything about the price.
      reason: >-
        The existence of the bid is confidential, and you have given it to a competitor.
    - id: d
      text: >-
        Say that you had better not talk about that particular contract, and ask about her work.
      reason: >-
        You confirm nothing, but singling out this contract hints that there is a bid.
  most_effective: b
  least_effective: c
  explanation: >-
    Confidentiality covers hints and confirmations as well as details. A friendly, general refusal gives
    nothing away.
- id: situational-24
  topic: integrity
  text: >-
    You are compiling safety inspection records for an audit tomorrow, and find that one monthly check
    was never carried out. A colleague suggests that you fill in the form with last month's date, as the
    equipment has been working normally.
  actions:
    - id: a
      text: >-
        Have the equipment checked today, and give the form last month's date if it passes.
      reason: >-
        Whatever the result, this creates a false safety record for an auditor.
    - id: b
      text: >-
        Leave the gap, and be ready to explain it if the auditor happens to ask about it.
      reason: >-
        Nothing is falsified, but your manager is unprepared and the equipment unchecked.
    - id: c
      text: >-
        Leave the gap, tell your manager today and ask for the equipment to be checked.
      reason: >-
        The record stays truthful, the right person knows and the safety risk is addressed.
    - id: d
      text: >-
        Have the equipment checked today, and file that form under today's date instead.
      reason: >-
        This is truthful and deals with safety, but nobody is told about the missed check.
  most_effective: c
  least_effective: a
  explanation: >-
    A gap in a record is a problem; a false record is misconduct. Report the gap and deal with the risk
    behind it.
- id: situational-25
  topic: integrity
  text: >-
    You accidentally email a file of customers' names and addresses to an outside contact whose name is
    similar to a colleague's. You notice ten minutes later. Your company requires any loss of personal
    data to be reported immediately to its data protection officer.
  actions:
    - id: a
      text: >-
        Tell your manager at the end of the day, and ask what you ought to do about it.
      reason: >-
        You own up, but late and not to the person whom the rule names.
    - id: b
      text: >-
        Use the email recall function, and treat the matter as closed if no one replies.
      reason: >-
        Recall rarely works outside a company, and the breach goes unreported.
    - id: c
      text: >-
        Ask the contact to delete the file, and report it once they have replied to you.
      reason: >-
        Seeking deletion is useful, but waiting for a reply delays the required report.
    - id: d
      text: >-
        Report it to the data protection officer now, and follow their instructions.
      reason: >-
        The person responsible can contain the breach and meet any legal deadline.
  most_effective: d
  least_effective: b
  explanation: >-
    Report a data breach at once, even if you think that you can contain it. The organisation may have
    legal duties with short deadlines.
- id: situational-26
  topic: integrity
  text: >-
    You spent 20 hours this week on a client's project, which is billed by the hour. A colleague tells
    you that this project is over budget, and suggests recording five of the hours against another client
    whose budget has room to spare.
  actions:
    - id: a
      text: >-
        Record all 20 hours to the right client, and try to work more quickly from now on.
      reason: >-
        This is honest, but the project manager gets no warning about the budget.
    - id: b
      text: >-
        Record five hours to the other client, and make it up to them with extra work later.
      reason: >-
        One client is billed for another's work, whatever you intend to do afterwards.
    - id: c
      text: >-
        Hold back your timesheet until you have asked other graduates what they usually do.
      reason: >-
        Nothing false is recorded, but you delay over a question that has a clear answer.
    - id: d
      text: >-
        Record all 20 hours to the right client, and alert the project manager to the overrun.
      reason: >-
        The record is accurate, and the manager can deal with the budget openly.
  most_effective: d
  least_effective: b
  explanation: >-
    Time records become invoices. Record what happened, and give the overrun to the person who can decide
    what to do about it.
- id: situational-27
  topic: integrity
  text: >-
    You have been asked to help shortlist applicants for an internship. You notice that one of them is
    your cousin, who has a different surname. You think that she is a strong candidate. Nobody at work
    knows that you are related.
  actions:
    - id: a
      text: >-
        Score all of the applications, and mention the relationship when you hand them in.
      reason: >-
        You do declare it, but only after you have already assessed her.
    - id: b
      text: >-
        Ask to be taken off the shortlisting altogether, without giving anyone a reason.
      reason: >-
        This removes the conflict, but leaves it undeclared and the team short of help.
    - id: c
      text: >-
        Tell the recruiter now, and ask for someone else to assess her application.
      reason: >-
        The conflict is declared before it can affect, or seem to affect, the result.
    - id: d
      text: >-
        Score her by the same criteria as the others, and keep the relationship private.
      reason: >-
        An undeclared family link would discredit the process if it came to light.
  most_effective: c
  least_effective: d
  explanation: >-
    Declare a conflict of interest before you act, and let someone else decide how to handle it. Trying
    to be fair in private is not enough.
- id: situational-28
  topic: integrity
  text: >-
    You are writing a brochure for a new product. In a trial, 12 of 40 customers saved money, and the
    rest saw no change. A sales colleague asks you to write that "customers in our trial saved money",
    since this is technically true of some of them.
  actions:
    - id: a
      text: >-
        Offer wording that gives the real proportion and shows what those customers saved.
      reason: >-
        This is accurate and still gives your colleague something persuasive to use.
    - id: b
      text: >-
        Leave the trial out of the brochure, and describe the product's features instead.
      reason: >-
        Nobody is misled, but real evidence is thrown away.
    - id: c
      text: >-
        Use the suggested wording, and keep the full results for any customer who asks.
      reason: >-
        Most readers will be misled and will have no reason to ask.
    - id: d
      text: >-
        Tell your colleague that the request is dishonest, and that you will not discuss it.
      reason: >-
        You avoid the claim, but offer no alternative and sour the relationship.
  most_effective: a
  least_effective: c
  explanation: >-
    A statement can be literally defensible and still mislead. Look for wording that is both accurate
    and useful.
- id: situational-29
  topic: integrity
  text: >-
    While searching the shared drive, you open a file that lists the salary and performance rating of
    everyone in your department. It has clearly been saved there by mistake, and anyone in the company
    can open it.
  actions:
    - id: a
      text: >-
        Close the file, and move it to a less obvious location on the same shared drive.
      reason: >-
        This slightly lowers the risk, but the file is still open to all and HR is unaware.
    - id: b
      text: >-
        Close the file, and tell the HR team straight away where it is and that you opened it.
      reason: >-
        The owners can secure it quickly and assess who has seen it.
    - id: c
      text: >-
        Close the file, and raise it with your manager at your regular meeting next week.
      reason: >-
        It is reported eventually, but stays exposed for days.
    - id: d
      text: >-
        Close the file, and send the whole department a link to it so that they are all aware.
      reason: >-
        However well meant, this directs everyone to their colleagues' private details.
  most_effective: b
  least_effective: d
  explanation: >-
    When you come across confidential information, stop reading and tell whoever can secure it. Do not
    use it or draw attention to it.
- id: situational-30
  topic: integrity
  text: >-
    You must pass an online compliance test by Friday before you can work on client accounts. It has to
    be completed unaided. You are very busy, and another graduate offers you a copy of the answers, saying
    that most people use it.
  actions:
    - id: a
      text: >-
        Decline, make time to take the test yourself, and urge him to stop sharing the answers.
      reason: >-
        You meet the requirement honestly and challenge a practice that puts clients at risk.
    - id: b
      text: >-
        Decline, and fit the test in late on Friday without reading the course material first.
      reason: >-
        This is honest, but you may fail and the answers continue to circulate.
    - id: c
      text: >-
        Accept, and study the course material properly next month when you have more time.
      reason: >-
        You would be certified dishonestly and work on accounts without the knowledge.
    - id: d
      text: >-
        Decline, and ask for the deadline to be put back until your workload has eased a little.
      reason: >-
        This is honest, but delays your client work and ignores the shared answers.
  most_effective: a
  least_effective: c
  explanation: >-
    A required test exists to protect clients. Make time for it, and do not lend your support to a way
    around it.
