- id: situational-11
  topic: communication
  text: >-
    You have ten minutes tomorrow to explain your analysis to a sales director, who must decide whether
    to change a price. She has no technical background. Your analysis uses a complex statistical model
    and gives a clear result, with one important caveat.
  actions:
    - id: a
      text: >-
        Open with your recommendation, then give the reason and the caveat in plain words.
      reason: >-
        She gets what she needs to decide, including the risk, in terms that she can use.
    - id: b
      text: >-
        Give her the result and leave out the caveat, so that the message stays simple.
      reason: >-
        She would make the decision without a fact that you know to be important.
    - id: c
      text: >-
        Take her through the model in simple steps, finishing with the result and caveat.
      reason: >-
        This is complete, but the method may use up the time needed for the decision.
    - id: d
      text: >-
        Send her the full analysis today and use the ten minutes to take her questions.
      reason: >-
        This is open, but relies on her reading and understanding a technical document.
  most_effective: a
  least_effective: b
  explanation: >-
    Begin with what the listener has to decide. Give the result and its limits in plain words, and keep
    the method in reserve.
- id: situational-12
  topic: communication
  text: >-
    A senior colleague replies to your draft report with a one-line email: "This isn't what I asked for."
    You believed that you had followed the brief. The report is due in three days, and she is in the office
    today.
  actions:
    - id: a
      text: >-
        Reread the brief carefully and send her a revised draft by tomorrow morning.
      reason: >-
        This shows effort, but you may repeat the same misunderstanding.
    - id: b
      text: >-
        Ask a teammate who has worked with her before what she is likely to have meant.
      reason: >-
        This may give you clues, but it is guesswork when you could ask her.
    - id: c
      text: >-
        Reply with her original brief, marking each place where your draft follows it.
      reason: >-
        This turns feedback into an argument and brings the report no closer to her needs.
    - id: d
      text: >-
        Ask her for ten minutes today to find out where the draft differs from her needs.
      reason: >-
        You learn exactly what to change while there is still time to change it.
  most_effective: d
  least_effective: c
  explanation: >-
    When written feedback is unclear, a short conversation is the fastest remedy. Aim to understand the
    gap instead of proving who was right.
- id: situational-13
  topic: communication
  text: >-
    At the end of a hurried call, your manager asks you to "pull together the regional numbers" by tomorrow.
    You realise afterwards that this could mean either sales or costs, and each would take most of the
    day. She is travelling, but is answering short messages.
  actions:
    - id: a
      text: >-
        Ask a colleague which figures she usually wants, and start working on that basis.
      reason: >-
        This is an informed guess, but she is available to give you the real answer.
    - id: b
      text: >-
        Prepare both sets of figures, staying late if necessary to get them finished.
      reason: >-
        She will get what she needs, but at twice the necessary effort.
    - id: c
      text: >-
        Message her to ask whether she means sales or costs, and set up the file meanwhile.
      reason: >-
        She can answer in one word, and you lose no time while you wait.
    - id: d
      text: >-
        Leave the task until she is back tomorrow and can explain it to you properly.
      reason: >-
        The figures take most of a day, so waiting means that they will be late.
  most_effective: c
  least_effective: d
  explanation: >-
    A brief, specific question is cheaper than a day of misdirected work. Make it easy for a busy person
    to answer.
- id: situational-14
  topic: communication
  text: >-
    During your presentation to a client, their finance manager asks how a change in tax rules would affect
    your forecast. You have not considered this and do not know the answer. A tax specialist at your firm
    could work it out within a day.
  actions:
    - id: a
      text: >-
        Say that it is outside your area, and give them the tax specialist's details.
      reason: >-
        This is honest, but leaves the client to chase the answer.
    - id: b
      text: >-
        Say that you have not modelled it, and promise an answer within two days.
      reason: >-
        This is honest and gives the client a firm commitment that you can keep.
    - id: c
      text: >-
        Say that you will take questions like this at the end, and carry on for now.
      reason: >-
        This keeps the talk moving, but you will be no better able to answer later.
    - id: d
      text: >-
        Say that the effect should be small, so that they keep faith in the forecast.
      reason: >-
        The client may act on an assurance for which you have no basis.
  most_effective: b
  least_effective: d
  explanation: >-
    Credibility comes from being reliable, not from knowing everything. Admit the gap and commit to a
    time for the answer.
- id: situational-15
  topic: communication
  text: >-
    You are introducing a new expenses form that 300 staff must use from next month. You announced it
    in a long email last week. Since then, 30 people have contacted you, nearly all with the same three
    questions, each of which the email answered.
  actions:
    - id: a
      text: >-
        Arrange an optional drop-in session for anyone who is unsure about the form.
      reason: >-
        Some will benefit, but it asks a lot of people who need three short answers.
    - id: b
      text: >-
        Reply to each person individually with a full answer to the questions they raised.
      reason: >-
        This helps those who asked, but is slow and misses everyone else.
    - id: c
      text: >-
        Resend the email, asking staff to read it fully before they contact you again.
      reason: >-
        This repeats what did not work and blames the readers for it.
    - id: d
      text: >-
        Send all staff a short guide that answers the three questions, with an example.
      reason: >-
        This fixes the unclear message, including for those who have not asked.
  most_effective: d
  least_effective: c
  explanation: >-
    If many people miss the same point, the message needs to change. Answer the common questions once,
    briefly, for everyone.
- id: situational-16
  topic: communication
  text: >-
    Your manager has asked you to tell a small supplier that its contract will not be renewed in three
    months' time. The decision is final and is due to cost. You speak to the owner every week, and know
    that she is about to hire someone to work on your account.
  actions:
    - id: a
      text: >-
        Tell her that the contract is under review, so that the news comes more gradually.
      reason: >-
        This is untrue, and she may go ahead and hire on the strength of it.
    - id: b
      text: >-
        Phone her today to explain the decision and why, then confirm it in writing.
      reason: >-
        She hears it clearly and personally, in time to change her hiring plans.
    - id: c
      text: >-
        Send her a formal email today that gives the date on which the contract will end.
      reason: >-
        This is prompt and clear, but cold for a close contact and gives no reason.
    - id: d
      text: >-
        Arrange to visit her next week so that you can explain the decision face to face.
      reason: >-
        This is considerate, but she may commit to the new employee in the meantime.
  most_effective: b
  least_effective: a
  explanation: >-
    Deliver bad news promptly, personally and without ambiguity. Softening it into false hope does more
    harm than the news itself.
- id: situational-17
  topic: communication
  text: >-
    In a meeting with a client, your manager says that a project will cost £40,000. You prepared the estimate
    and know that the figure is £48,000. The client is about to leave to seek her board's approval for
    the amount this afternoon.
  actions:
    - id: a
      text: >-
        Put the correct figure in next week's contract, where the client will see it.
      reason: >-
        The board would approve the wrong sum, and the change would look underhand.
    - id: b
      text: >-
        Interrupt to tell the client that your manager has got the figure wrong by £8,000.
      reason: >-
        The client gets the right figure, but your manager is needlessly shown up.
    - id: c
      text: >-
        Tell your manager just after the meeting, so that he can call the client himself.
      reason: >-
        This is discreet, but the correction may not reach her before the board meets.
    - id: d
      text: >-
        Suggest checking the figure against the estimate together before the client leaves.
      reason: >-
        The error is corrected before anyone acts on it, with little embarrassment.
  most_effective: d
  least_effective: a
  explanation: >-
    When someone is about to act on a wrong figure, correct it at once and with tact. Invite a check instead
    of announcing an error.
- id: situational-18
  topic: communication
  text: >-
    You and a colleague in another building have exchanged eight emails about who should update a customer
    database. The replies are becoming curt, and you suspect that you mean different things by "update".
    The work has not been started.
  actions:
    - id: a
      text: >-
        Forward the exchange to both teams so that they can judge who is being reasonable.
      reason: >-
        This makes a small misunderstanding into a public dispute.
    - id: b
      text: >-
        Call the colleague to clarify the task, then email a note of what you both agree.
      reason: >-
        Talking clears up the misunderstanding, and the note stops it from returning.
    - id: c
      text: >-
        Write one more email that sets out in detail what you understand the task to be.
      reason: >-
        This addresses the confusion, but in the medium that has already failed.
    - id: d
      text: >-
        Do the update as you understand it, and let the colleague know when it is done.
      reason: >-
        Something gets done, but it may be the wrong thing and ownership stays unclear.
  most_effective: b
  least_effective: a
  explanation: >-
    When an email exchange is going round in circles, talk. Then write down what you agreed.
- id: situational-19
  topic: communication
  text: >-
    You go on two weeks' leave tomorrow evening. A colleague who does not know your work will cover your
    three client accounts. One of the clients is expecting a decision on a refund while you are away.
  actions:
    - id: a
      text: >-
        Give your colleague access to all of your emails and files for the three accounts.
      reason: >-
        The information is there, but the urgent item is buried in it.
    - id: b
      text: >-
        Set an automatic reply asking the clients to get in touch again when you return.
      reason: >-
        This bypasses the cover arranged and leaves a client without a promised decision.
    - id: c
      text: >-
        Mention the refund to your colleague, and say that you can be called on holiday.
      reason: >-
        The main item is flagged, but the cover depends on your being reachable.
    - id: d
      text: >-
        Write a summary of actions and dates, and talk your colleague through it.
      reason: >-
        Your colleague gets a reference, knows about the refund and can ask questions.
  most_effective: d
  least_effective: b
  explanation: >-
    A good handover is brief, puts deadlines first and gives the other person a chance to ask questions.
- id: situational-20
  topic: communication
  text: >-
    You are training warehouse staff to use a new stock system, which goes live tomorrow. Halfway through,
    you notice that several people have stopped following on their screens. When you ask whether everything
    is clear, nobody speaks.
  actions:
    - id: a
      text: >-
        Finish the session, and offer to stay behind for anyone who has a question.
      reason: >-
        The offer is useful, but people who stayed silent may not take it up.
    - id: b
      text: >-
        Go back to the beginning and repeat the same demonstration at a slower pace.
      reason: >-
        This may help, but you still do not know what they found difficult.
    - id: c
      text: >-
        Take the silence as agreement, and use the time to cover the advanced features.
      reason: >-
        This ignores clear signs of confusion and adds to it the day before launch.
    - id: d
      text: >-
        Set a short practice task in pairs, and go round to see where people get stuck.
      reason: >-
        This reveals the real gaps without embarrassing anyone, in time to fix them.
  most_effective: d
  least_effective: c
  explanation: >-
    Silence is not evidence of understanding. Check by having people do the task, and adjust to what you
    see.
