- id: situational-41
  topic: client_focus
  text: >-
    A client phones, angry that a delivery promised for yesterday has not arrived. The account belongs
    to a colleague who is away today. You have access to the order system, but do not yet know what went
    wrong.
  actions:
    - id: a
      text: >-
        Apologise, and assure the client that the delivery will be with them this afternoon.
      reason: >-
        You have no basis for the promise, and a second broken one would be far worse.
    - id: b
      text: >-
        Apologise, take the details and promise to call back within the hour with an update.
      reason: >-
        The client is heard, someone owns the problem and the promise is one that you can keep.
    - id: c
      text: >-
        Apologise, and say that your colleague will call as soon as she is back tomorrow.
      reason: >-
        This is polite, but adds a day's delay when you could look into it now.
    - id: d
      text: >-
        Apologise, and give the client the courier's number so that they can trace the order.
      reason: >-
        This may produce an answer, but makes the client do the work.
  most_effective: b
  least_effective: a
  explanation: >-
    Take ownership of a client's problem, whoever caused it. Promise only what you control, such as when
    you will call back.
- id: situational-42
  topic: client_focus
  text: >-
    A client asks you to add an extra piece of analysis to a fixed-price project, calling it "a small
    thing". You estimate that it would take four days and could delay the agreed work. Only your project
    manager can approve changes to the scope.
  actions:
    - id: a
      text: >-
        Agree to include it, as goodwill with the client is worth more than four days' work.
      reason: >-
        You exceed your authority and put the agreed deadline at risk.
    - id: b
      text: >-
        Explain politely that it falls outside the contract, so you are unable to include it.
      reason: >-
        This protects the project, but dismisses a need that might be met by agreement.
    - id: c
      text: >-
        Ask what it is needed for, and say that you will discuss options with your manager.
      reason: >-
        You take the need seriously without making a commitment that is not yours to make.
    - id: d
      text: >-
        Suggest that the client puts the request in writing to your project manager instead.
      reason: >-
        It reaches the right person, but you have passed the effort back to the client.
  most_effective: c
  least_effective: a
  explanation: >-
    Treat an extra request as a need to be understood, and take it to the person who can agree its cost
    and timing.
- id: situational-43
  topic: client_focus
  text: >-
    A customer who runs a small shop asks to buy your company's premium software package. From what she
    has told you, the basic package would meet all of her needs at half the price. You are slightly behind
    your sales target for the month.
  actions:
    - id: a
      text: >-
        Compare both packages with her needs, and say that the basic one would be enough.
      reason: >-
        She can make an informed choice and has good reason to trust you in future.
    - id: b
      text: >-
        Send her the brochures for both packages, and ask her to confirm which she wants.
      reason: >-
        She gets the information, but not the advice that you are able to give.
    - id: c
      text: >-
        Sell her the premium package, and mention that she can downgrade after a year.
      reason: >-
        You do as she asks, but she pays for a year of features that she does not need.
    - id: d
      text: >-
        Confirm that premium is the right choice for her, and offer a discount to sign today.
      reason: >-
        You give advice that you believe to be false and add pressure, for your own target.
  most_effective: a
  least_effective: d
  explanation: >-
    Advise in the customer's interest and leave the choice with them. Trust is worth more than a single
    sale.
- id: situational-44
  topic: client_focus
  text: >-
    While reviewing an account, you find that your company has overcharged a client by £150 a month for
    six months because of a billing fault. The client has not noticed. Refunds need your manager's approval.
  actions:
    - id: a
      text: >-
        Have future bills corrected, and arrange a refund if the client ever queries the old ones.
      reason: >-
        The company knowingly keeps £900 that belongs to the client.
    - id: b
      text: >-
        Take it to your manager today, proposing a refund, an apology and a fix for the fault.
      reason: >-
        This repays the client, is open with them and prevents further errors.
    - id: c
      text: >-
        Report the fault to the billing team, and leave them to decide whether to follow it up.
      reason: >-
        The fault may be fixed, but nobody has taken responsibility for the refund.
    - id: d
      text: >-
        Phone the client to apologise and promise a refund, then ask your manager to approve it.
      reason: >-
        This is honest, but you make the promise before you have the authority.
  most_effective: b
  least_effective: a
  explanation: >-
    Put an error right in full before the client has to ask: repay it, explain it and stop it from recurring.
- id: situational-45
  topic: client_focus
  text: >-
    A long-standing client mentions at the end of a call that your monthly reports are "not really that
    useful any more". She does not elaborate and has to leave. Her contract is due for renewal in three
    months.
  actions:
    - id: a
      text: >-
        Redesign next month's report with more charts, and ask her if she prefers it.
      reason: >-
        This is responsive, but you are guessing at what is wrong.
    - id: b
      text: >-
        Arrange a short call to learn what she needs, and tell the account manager.
      reason: >-
        You get to the cause and alert the person responsible for the renewal.
    - id: c
      text: >-
        Send her the company's standard satisfaction survey to complete in her own time.
      reason: >-
        You may learn something, but it is an impersonal reply to a specific concern.
    - id: d
      text: >-
        Keep the reports as they are unless she raises it as a formal complaint.
      reason: >-
        Unhappy clients often leave without complaining, and the renewal is near.
  most_effective: b
  least_effective: d
  explanation: >-
    A passing remark can be an early warning. Find out what the client needs before you change anything.
- id: situational-46
  topic: client_focus
  text: >-
    A caller says that he is a customer and urgently needs his account balance to complete a house purchase.
    He fails the security questions and becomes upset. The rules forbid sharing account details with an
    unverified caller, but there are other approved ways to prove identity.
  actions:
    - id: a
      text: >-
        Acknowledge the urgency, and guide him through another way to prove his identity.
      reason: >-
        The account stays protected and a real customer gets help quickly.
    - id: b
      text: >-
        Put him in the queue for a supervisor, who can explain the security rules to him.
      reason: >-
        This is safe, but adds delay when you could offer an alternative yourself.
    - id: c
      text: >-
        Explain that you cannot discuss the account, and suggest that he calls again later.
      reason: >-
        The account is protected, but he is left with no way forward.
    - id: d
      text: >-
        Withhold the exact balance, but confirm whether it is above the amount he needs.
      reason: >-
        This still discloses account information, and urgency is a common fraud tactic.
  most_effective: a
  least_effective: d
  explanation: >-
    Good service works within security rules. Hold the line, and put your effort into the quickest permitted
    alternative.
- id: situational-47
  topic: client_focus
  text: >-
    A client wants to launch an advertising campaign on a date that she has chosen. Your research shows
    that most of her customers will be on holiday that week, and that a launch two weeks later would probably
    do much better. The decision is hers.
  actions:
    - id: a
      text: >-
        Show her the research, recommend the later date and ask what lies behind her choice.
      reason: >-
        She decides with the full facts, and you may learn of a constraint on her side.
    - id: b
      text: >-
        Tell her that her date is a mistake, and that you strongly advise her to change it.
      reason: >-
        The warning is honest, but without evidence or tact it may not persuade her.
    - id: c
      text: >-
        Slow down the preparations so that the launch has to move to the better week.
      reason: >-
        You take her decision from her by deception.
    - id: d
      text: >-
        Keep to her date, and include the holiday figures in an appendix to the campaign plan.
      reason: >-
        The evidence is available, but she is unlikely to see it in time.
  most_effective: a
  least_effective: c
  explanation: >-
    Give clients your evidence and a clear recommendation, then respect their right to decide.
- id: situational-48
  topic: client_focus
  text: >-
    Your company's booking system has failed, and engineers do not yet know how long the repair will take.
    You are responsible for updating 20 business clients who depend on it. Two have already phoned to
    ask what is happening.
  actions:
    - id: a
      text: >-
        Give full answers to the clients who phone, and keep a record of their concerns.
      reason: >-
        Callers are looked after, but the others are left to discover the failure.
    - id: b
      text: >-
        Draft a detailed message to send to all 20 once the engineers know the cause.
      reason: >-
        The message will be accurate, but clients need to hear something now.
    - id: c
      text: >-
        Tell all 20 what is known so far, and give a time for your next update.
      reason: >-
        Every client can start to make plans and knows when to expect more.
    - id: d
      text: >-
        Tell all 20 that the system should be back within the hour, to reassure them.
      reason: >-
        Clients will plan around an estimate that you have made up.
  most_effective: c
  least_effective: d
  explanation: >-
    In a service failure, tell people early what you know, what you do not know and when they will next
    hear from you.
- id: situational-49
  topic: client_focus
  text: >-
    You are helping a customer to set up online access to his account, which he is keen to use. He is
    not confident with technology and has asked you to repeat the steps twice. Nobody else is waiting.
  actions:
    - id: a
      text: >-
        Go through the same explanation a third time, and give him the standard leaflet.
      reason: >-
        This is patient, but repeats an approach that has not worked.
    - id: b
      text: >-
        Suggest that online access may not be for him, and that he keeps using the branch.
      reason: >-
        You give up on what he asked for and undermine his confidence.
    - id: c
      text: >-
        Let him do each step himself while you guide him, and write the steps down for him.
      reason: >-
        He learns by doing and has something to refer to at home.
    - id: d
      text: >-
        Complete the set-up for him on his device, and show him that it is now working.
      reason: >-
        Today's task is done, but he may be unable to use the service alone.
  most_effective: c
  least_effective: b
  explanation: >-
    If an explanation is not working, change the method. The aim is that the customer can manage without
    you.
- id: situational-50
  topic: client_focus
  text: >-
    A small client's question has been waiting for two days, and you promised an answer by noon today.
    It needs 30 minutes' work. At 11 am your largest client asks for some figures, which will take two
    hours and which they need by the end of tomorrow.
  actions:
    - id: a
      text: >-
        Confirm a delivery time with the large client, then answer the small client by noon.
      reason: >-
        Both clients know where they stand and both deadlines are met.
    - id: b
      text: >-
        Ask the small client whether their answer could wait until later this afternoon.
      reason: >-
        You give notice, but move a commitment that you could easily keep.
    - id: c
      text: >-
        Do the large client's figures first, and apologise to the small client afterwards.
      reason: >-
        You break a promise without warning for work that is not due until tomorrow.
    - id: d
      text: >-
        Ask a colleague who is new to the account to answer the small client by noon.
      reason: >-
        The promise may be kept, but with needless risk and at a colleague's expense.
  most_effective: a
  least_effective: c
  explanation: >-
    A client's size does not make a request urgent. Keep the promise that is due, and tell the other client
    when to expect a reply.
