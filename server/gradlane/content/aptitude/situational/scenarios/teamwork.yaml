- id: situational-01
  topic: teamwork
  text: >-
    You and another graduate, Tom, are preparing a market report that is due in two weeks. Tom is normally
    reliable, but he has missed two of the dates that you agreed and has seemed distracted. You cannot
    finish your section without his figures.
  actions:
    - id: a
      text: >-
        Ask Tom privately how things are going, and agree a new date for the figures.
      reason: >-
        This finds the cause, respects Tom and produces a plan while there is time.
    - id: b
      text: >-
        Point out Tom's missed dates at the team meeting so that the delay is on record.
      reason: >-
        Public blame, before you have spoken to him, damages trust and gets you no figures.
    - id: c
      text: >-
        Start gathering Tom's figures yourself so that your own section is not held up.
      reason: >-
        This protects the report, but duplicates work and leaves the cause unknown.
    - id: d
      text: >-
        Send Tom a friendly reminder of the dates that the two of you originally agreed.
      reason: >-
        This is polite, but dates that he has already missed are unlikely to help now.
  most_effective: a
  least_effective: b
  explanation: >-
    When a reliable colleague slips and there is still time, start with a private conversation. You need
    the cause before you can choose a remedy.
- id: situational-02
  topic: teamwork
  text: >-
    You are leading a small group that is planning a recruitment event. Two members do most of the talking.
    A third, Mei, ran a similar event at university but has said very little. The group will settle the
    plan at tomorrow's meeting.
  actions:
    - id: a
      text: >-
        Settle the plan with the two keen members today and give Mei her tasks later.
      reason: >-
        This shuts out the one person known to have relevant experience.
    - id: b
      text: >-
        Call on Mei without warning tomorrow and ask what she thinks of the plan so far.
      reason: >-
        This invites her in, but putting her on the spot may not bring out her best ideas.
    - id: c
      text: >-
        Ask the two talkative members to hold back a little during tomorrow's meeting.
      reason: >-
        This makes room, but does not ensure that Mei uses it.
    - id: d
      text: >-
        Ask everyone to bring ideas tomorrow, and give each person a turn to present.
      reason: >-
        Mei can prepare and be heard without being singled out, and the whole group benefits.
  most_effective: d
  least_effective: a
  explanation: >-
    Good teams draw on everyone's knowledge. Change the way that the discussion runs, so that quieter
    people can contribute before the decision is made.
- id: situational-03
  topic: teamwork
  text: >-
    Your manager praises you in a team meeting for a spreadsheet model that impressed a client. You presented
    the model, but your colleague Daniel built most of it. Daniel is in the meeting and says nothing.
  actions:
    - id: a
      text: >-
        Tell Daniel afterwards that you will mention his part when you present it next.
      reason: >-
        This acknowledges him, but postpones a correction that you could make now.
    - id: b
      text: >-
        Accept the praise, since the client's reaction was to the presentation you gave.
      reason: >-
        You knowingly keep credit for another person's work, in front of him.
    - id: c
      text: >-
        Email your manager after the meeting to explain how much of the work Daniel did.
      reason: >-
        This corrects your manager's view, but the rest of the team is left with the wrong one.
    - id: d
      text: >-
        Thank your manager and say straight away that Daniel built most of the model.
      reason: >-
        Everyone who heard the praise hears the correction, and Daniel gets his due.
  most_effective: d
  least_effective: b
  explanation: >-
    Correct misplaced credit promptly and in front of the same people. It costs little and shows colleagues
    that their work is safe with you.
- id: situational-04
  topic: teamwork
  text: >-
    You have finished your work for the day at 3 pm. A colleague, Aisha, is struggling to check 200 records
    before a 5 pm client deadline. You know how to do the checks. You had planned to spend the afternoon
    on an optional online course that you can take at any time.
  actions:
    - id: a
      text: >-
        Let your manager know that Aisha seems to need some help with the records.
      reason: >-
        Help may follow, but you are passing on a problem that you could ease yourself.
    - id: b
      text: >-
        Offer to take half of the records, and agree with Aisha how to divide them.
      reason: >-
        This gives practical help in time and leaves Aisha in control of her task.
    - id: c
      text: >-
        Take the course as planned, so that Aisha learns to manage her own workload.
      reason: >-
        A client deadline is put at risk for something that you could do on any day.
    - id: d
      text: >-
        Show Aisha a shortcut that speeds up the checks, and then begin your course.
      reason: >-
        This helps a little, but may not be enough to meet the deadline.
  most_effective: b
  least_effective: c
  explanation: >-
    A team deadline outranks a personal task that can be moved at no cost. Offer specific help, and coordinate
    it with the person who owns the work.
- id: situational-05
  topic: teamwork
  text: >-
    After a full discussion, your team has chosen a survey method that you argued against. You still think
    that yours is slightly better, but you have no new evidence and the chosen method is sound. You have
    been asked to write the survey questions.
  actions:
    - id: a
      text: >-
        Write the best questions that you can for the method that the team has chosen.
      reason: >-
        This respects a fair decision and gives the project its best chance.
    - id: b
      text: >-
        Write the questions as asked, and attach a note that restates your concerns.
      reason: >-
        The work gets done, but repeating points already heard adds friction.
    - id: c
      text: >-
        Ask whether someone who supports the chosen method could write the questions.
      reason: >-
        This is open, but suggests that you contribute only when you get your way.
    - id: d
      text: >-
        Write questions that suit your own method, so that the team sees its merits.
      reason: >-
        This undermines the decision and produces work that the team cannot use.
  most_effective: a
  least_effective: d
  explanation: >-
    Once you have been heard and a reasonable decision has been made, commit to it. Reopen it only if
    there is new evidence.
- id: situational-06
  topic: teamwork
  text: >-
    Two members of your project group disagree about the design of a dashboard and have stopped speaking.
    Each has begun to build a separate version, and each has asked you for support. You are coordinating
    the project, which is due in ten days.
  actions:
    - id: a
      text: >-
        Choose the design that you think is better and tell them both your decision.
      reason: >-
        This ends the duplication, but does nothing to repair the working relationship.
    - id: b
      text: >-
        Meet them together and compare both designs with what the users asked for.
      reason: >-
        Shared criteria make the dispute less personal and lead to a single design.
    - id: c
      text: >-
        Ask your manager to speak to them both and decide which design should be used.
      reason: >-
        This may settle it, but you have not yet tried to do so as coordinator.
    - id: d
      text: >-
        Encourage each of them privately, and see which version turns out better.
      reason: >-
        Both will believe that you back them, while effort is wasted and the rift deepens.
  most_effective: b
  least_effective: d
  explanation: >-
    Bring a dispute back to shared criteria, with both people present. Private assurances and parallel
    work make it worse.
- id: situational-07
  topic: teamwork
  text: >-
    A new colleague, Jonas, works remotely while the rest of your team shares an office. You notice that
    decisions are often made in informal conversations. Twice this month, Jonas has worked on tasks that
    the team had already decided to drop.
  actions:
    - id: a
      text: >-
        Suggest that Jonas is given only minor tasks, where changes matter less.
      reason: >-
        This sidelines him for a problem that he did not cause, and leaves it unsolved.
    - id: b
      text: >-
        Suggest that Jonas checks with someone each day that his tasks still stand.
      reason: >-
        This would cut wasted work, but puts the burden of the team's habit on him.
    - id: c
      text: >-
        Propose that the team records every decision in its shared online channel.
      reason: >-
        This removes the cause and works for anyone who is out of the office.
    - id: d
      text: >-
        Message Jonas yourself whenever you hear a decision that affects his work.
      reason: >-
        This is kind, but depends on your being present for every conversation.
  most_effective: c
  least_effective: a
  explanation: >-
    When the same problem recurs, fix the team's habit. A shared routine is more dependable than one person's
    goodwill.
- id: situational-08
  topic: teamwork
  text: >-
    You need figures from the finance team by Friday for a proposal. Your contact there says that they
    are overwhelmed by the month-end accounts until next week. You requested twelve tables, although only
    two are essential to the proposal.
  actions:
    - id: a
      text: >-
        Use last quarter's figures for the proposal and label them as provisional.
      reason: >-
        This is honest, but settles for weaker data before you have tried a smaller request.
    - id: b
      text: >-
        Ask for just the two essential tables, and offer to do any formatting yourself.
      reason: >-
        A much smaller request respects their workload and still meets your need.
    - id: c
      text: >-
        Repeat the full request, copying in the finance director to show its urgency.
      reason: >-
        This pressures a busy colleague for ten tables that you do not even need.
    - id: d
      text: >-
        Ask whether the proposal can be put back until finance has time to help you.
      reason: >-
        This spares finance, but delays work that may not need to be delayed.
  most_effective: b
  least_effective: c
  explanation: >-
    Other teams have priorities too. Reducing your request to what matters is often the quickest way to
    get it.
- id: situational-09
  topic: teamwork
  text: >-
    A fellow graduate asks you to look over her slides the day before she presents to senior managers.
    She is nervous. The content is strong, but her main recommendation does not appear until the last
    of 25 slides, and she has only ten minutes to speak.
  actions:
    - id: a
      text: >-
        Say what works, then suggest fewer slides with the recommendation first.
      reason: >-
        This builds her confidence and gives her a specific fix that she has time to make.
    - id: b
      text: >-
        Tell her that the slides look good, as criticism now could add to her nerves.
      reason: >-
        She asked for help, and will now face senior managers with a flaw that you saw.
    - id: c
      text: >-
        Suggest that she rehearses with a timer this evening to see how long it takes.
      reason: >-
        She may discover the overrun, but you have left the buried recommendation unmentioned.
    - id: d
      text: >-
        Rework the slides into a shorter version yourself and send it to her tonight.
      reason: >-
        The slides may improve, but she must present material that is no longer her own.
  most_effective: a
  least_effective: b
  explanation: >-
    Useful feedback is honest, specific and early enough to act on. Reassurance that hides a real problem
    is not support.
- id: situational-10
  topic: teamwork
  text: >-
    Your team takes turns to write the minutes of its weekly meeting. One colleague, Ravi, has asked you
    to cover his last three turns, and you agreed. He has just asked again without giving a reason. The
    extra work is starting to delay your own tasks.
  actions:
    - id: a
      text: >-
        Agree to do it once more, but tell Ravi that you are rather busy at the moment.
      reason: >-
        This keeps the peace, but the hint is easy to miss and the pattern continues.
    - id: b
      text: >-
        Agree, then leave the minutes unwritten so that people notice it was his turn.
      reason: >-
        You break your word and deprive the team of its record to make a point.
    - id: c
      text: >-
        Explain the effect on your work, and ask Ravi what is making his turns difficult.
      reason: >-
        This sets a limit and leaves room for a real difficulty to come to light.
    - id: d
      text: >-
        Ask your manager to remind the whole team that everyone must take their turn.
      reason: >-
        This may work, but is indirect when you have not yet spoken to Ravi.
  most_effective: c
  least_effective: b
  explanation: >-
    Raise a small unfairness directly and calmly before it turns into resentment. The other person may
    not know that there is a problem.
