- id: situational-31
  topic: planning
  text: >-
    Two managers have each given you a task that is due at 5 pm today. Each task will take about five
    hours, and it is now 11 am. Neither manager knows about the other's request, and both are in the office.
  actions:
    - id: a
      text: >-
        Tell both managers about the clash now, and agree which task should come first.
      reason: >-
        The priority is set by those who know the stakes, with time to make other plans.
    - id: b
      text: >-
        Do the more senior manager's task first, and warn the other that theirs will be late.
      reason: >-
        You give warning, but seniority is a poor guide to which task is more urgent.
    - id: c
      text: >-
        Start with the task that seems more urgent, and review your progress at 2 pm.
      reason: >-
        You make a start, but delay news of a clash that is already certain.
    - id: d
      text: >-
        Divide your time equally, and hand in whatever you have done on each at 5 pm.
      reason: >-
        Both managers get unfinished work with no warning.
  most_effective: a
  least_effective: d
  explanation: >-
    When demands cannot all be met, make the conflict visible early. The people who own the work are best
    placed to rank it.
- id: situational-32
  topic: planning
  text: >-
    You are one week into a four-week project when you realise that cleaning the data will take much longer
    than planned. At the current rate, you will finish a week late. Your manager's next scheduled review
    is in two weeks.
  actions:
    - id: a
      text: >-
        Drop the remaining data checks without comment, so that you finish on the date.
      reason: >-
        You trade away quality in secret, and others will rely on unsound results.
    - id: b
      text: >-
        Work longer hours for a week, and tell your manager if you are still behind then.
      reason: >-
        This shows commitment, but uses up a week in which plans could have changed.
    - id: c
      text: >-
        Prepare a full account of the causes of the delay to present at the next review.
      reason: >-
        This is open, but by then there will be little time to respond.
    - id: d
      text: >-
        Tell your manager now, with a revised estimate and options for reducing the scope.
      reason: >-
        Your manager can choose a remedy while three weeks remain.
  most_effective: d
  least_effective: a
  explanation: >-
    Flag a likely delay as soon as you can see it, and bring options. Early warning leaves choices that
    a late one does not.
- id: situational-33
  topic: planning
  text: >-
    You return from a week's leave to 150 unread emails. In one hour you have a client meeting, for which
    you need about 30 minutes to prepare. You have no other appointments today.
  actions:
    - id: a
      text: >-
        Answer the emails in date order, and rely on your memory during the meeting.
      reason: >-
        The hour goes on mostly routine messages, and the client gets an unprepared meeting.
    - id: b
      text: >-
        Ask a colleague to summarise last week for you, then prepare in the time left.
      reason: >-
        This may be useful, but takes a colleague's time and can miss your own messages.
    - id: c
      text: >-
        Prepare for the meeting, and leave all of the emails until it has finished.
      reason: >-
        You are prepared, but may miss news that the client sent while you were away.
    - id: d
      text: >-
        Scan for anything urgent or from that client, then prepare for the meeting.
      reason: >-
        You catch anything that affects the meeting and still arrive prepared.
  most_effective: d
  least_effective: a
  explanation: >-
    Protect the fixed commitment, and sort the rest by urgency. The order in which messages arrived says
    nothing about their importance.
- id: situational-34
  topic: planning
  text: >-
    You have been asked to organise a conference for 120 staff in three months' time. You have never organised
    an event. It needs a venue, speakers, catering and invitations, and you have been told that local
    venues are booked up well in advance.
  actions:
    - id: a
      text: >-
        List the tasks and what each depends on, and start by securing a venue.
      reason: >-
        You see the whole job and deal first with the scarce item on which the rest depends.
    - id: b
      text: >-
        Confirm the speakers and send invitations, then look for a venue in the last month.
      reason: >-
        You commit everyone to a date on which there may be nowhere to meet.
    - id: c
      text: >-
        Spend two weeks surveying staff about what they would like the day to include.
      reason: >-
        Their views are useful, but venues are being booked while you wait.
    - id: d
      text: >-
        Book a venue this week, and deal with the other tasks as each one comes up.
      reason: >-
        The main risk is covered, but without a plan other tasks may be left too late.
  most_effective: a
  least_effective: b
  explanation: >-
    Plan backwards from the deadline and start with whatever the other tasks depend on.
- id: situational-35
  topic: planning
  text: >-
    Since you helped a colleague with a spreadsheet, people from several teams have been bringing you
    similar problems. The requests now take about two hours a day, and you have begun to fall behind with
    your own objectives.
  actions:
    - id: a
      text: >-
        Agree a weekly slot for this with your manager, and share a guide to common fixes.
      reason: >-
        This protects your objectives, keeps the goodwill and reduces future demand.
    - id: b
      text: >-
        Tell everyone politely that you are no longer able to help with spreadsheets.
      reason: >-
        Your time is protected, but colleagues are left with no alternative.
    - id: c
      text: >-
        Carry on helping during the day, and catch up on your own work in the evenings.
      reason: >-
        Everything gets done for now, but the pattern cannot last and stays hidden.
    - id: d
      text: >-
        Keep accepting requests, and cite them at your appraisal if you miss objectives.
      reason: >-
        You knowingly let your own work fail and tell your manager only afterwards.
  most_effective: a
  least_effective: d
  explanation: >-
    Being helpful should not displace your own job. Agree limits with your manager, and help people to
    help themselves.
- id: situational-36
  topic: planning
  text: >-
    A briefing that your manager needs for a 2 pm meeting is accurate and complete at 1.30 pm. She wanted
    time to read it beforehand. You think that the charts could look better, which would take about 45
    minutes.
  actions:
    - id: a
      text: >-
        Send it now without the charts, explaining that you are not yet happy with them.
      reason: >-
        It is on time, but you have removed accurate material that she could have used.
    - id: b
      text: >-
        Improve all of the charts first, and send it to her as soon as they are ready.
      reason: >-
        The briefing arrives after the meeting has begun, for the sake of appearance.
    - id: c
      text: >-
        Send it now, and offer to improve the charts if it is to be shared more widely.
      reason: >-
        She has time to read it, and the extra effort is spent only if it is needed.
    - id: d
      text: >-
        Spend 15 minutes improving the most important chart, and then send it to her.
      reason: >-
        It arrives before the meeting, but you halve her reading time for a cosmetic gain.
  most_effective: c
  least_effective: b
  explanation: >-
    Work is valuable only if it arrives in time to be used. Deliver what is fit for its purpose, and polish
    later if it matters.
- id: situational-37
  topic: planning
  text: >-
    You produce a weekly report that takes four hours of copying figures by hand. You believe that two
    days' work would automate it. Other teams rely on the report every Monday. You are busy this week,
    but next month looks quiet.
  actions:
    - id: a
      text: >-
        Propose automating it next month, running both methods together at first.
      reason: >-
        This saves time for good, at a sensible moment and without risk to the report.
    - id: b
      text: >-
        Skip the next report without notice, and use the hours to start automating it.
      reason: >-
        Teams that depend on the report are let down for a change that could wait.
    - id: c
      text: >-
        Keep to the manual method, but write a checklist to make it a little quicker.
      reason: >-
        This is safe, but gives up most of a large and lasting saving.
    - id: d
      text: >-
        Automate it in your own time this weekend, and check it against last week's.
      reason: >-
        This may work, but is unagreed and uses your own time when a quiet month is near.
  most_effective: a
  least_effective: b
  explanation: >-
    Improving a process is worth planned time. Get agreement, pick a quiet period and test the new method
    against the old.
- id: situational-38
  topic: planning
  text: >-
    Your project depends on test results from another team, which are due on Thursday. On Monday you hear
    informally that the team is running behind. You must send your findings to a client on the following
    Monday.
  actions:
    - id: a
      text: >-
        Get on with the other parts, and chase the results if they are late on Thursday.
      reason: >-
        You use the time, but lose three days in which to deal with a delay.
    - id: b
      text: >-
        Tell the client, without checking, that the other team has made the findings late.
      reason: >-
        You alarm the client and blame colleagues on the strength of a rumour.
    - id: c
      text: >-
        Ask the team for a realistic date, and plan which parts you can do without them.
      reason: >-
        You replace a rumour with facts and keep your own work moving.
    - id: d
      text: >-
        Email the team a reminder that you are relying on having the results on Thursday.
      reason: >-
        This restates your need, but tells you nothing about the real position.
  most_effective: c
  least_effective: b
  explanation: >-
    Check a risk with the people who know, then plan around the facts. Neither hope nor rumour is a basis
    for action.
- id: situational-39
  topic: planning
  text: >-
    A director whom you would like to impress invites you to join an interesting project for two days
    a week. Your existing work already fills your week, and includes commitments to clients for the next
    two months.
  actions:
    - id: a
      text: >-
        Offer to contribute a few hours a week in the evenings, on top of your existing work.
      reason: >-
        Your clients are protected for now, but the load is hard to sustain.
    - id: b
      text: >-
        Decline with thanks, explaining that your week is already full for the next two months.
      reason: >-
        This is responsible, but gives up the chance without exploring the options.
    - id: c
      text: >-
        Accept at once, and let some client deadlines slip until you have settled into it.
      reason: >-
        You break existing commitments for your own advancement, without agreement.
    - id: d
      text: >-
        Say that you are keen, and talk to your manager about what could move before replying.
      reason: >-
        You show interest without making a promise that you may be unable to keep.
  most_effective: d
  least_effective: c
  explanation: >-
    Before accepting new work, find out what would have to give. Your manager needs a say in how your
    time is used.
- id: situational-40
  topic: planning
  text: >-
    At 9 am you have three tasks. A payroll correction takes 20 minutes and must be submitted by 10 am,
    or a colleague will be underpaid. A report due at 5 pm needs four hours. A senior manager has also
    asked for your ideas on a social event "when you have a moment".
  actions:
    - id: a
      text: >-
        Do the payroll correction, then the ideas for the social event, then the report.
      reason: >-
        The urgent item is safe, but an optional task eats into the margin for the report.
    - id: b
      text: >-
        Spend half an hour on the social event, then do the correction and the report.
      reason: >-
        This can work, but leaves only ten minutes' margin on someone's pay.
    - id: c
      text: >-
        Do the payroll correction, then the report, then the ideas for the social event.
      reason: >-
        The tasks are done in order of deadline and consequence, with time to spare.
    - id: d
      text: >-
        Do the report while you are fresh, then the correction, then the social event.
      reason: >-
        The payroll deadline passes and a colleague is underpaid.
  most_effective: c
  least_effective: d
  explanation: >-
    Rank tasks by deadline and consequence, not by size or by who asked.
