- id: situational-51
  topic: adaptability
  text: >-
    You have spent three weeks on a proposal when your manager tells you that the company's priorities
    have changed and it will not go ahead. She asks you to start on a different project tomorrow. Some
    of your research might be useful to other teams.
  actions:
    - id: a
      text: >-
        Ask for two more days to finish the proposal, in case it is ever wanted in future.
      reason: >-
        This is open, but spends time on work that is no longer needed.
    - id: b
      text: >-
        Put the proposal aside, and turn your full attention to the new project tomorrow.
      reason: >-
        You adapt quickly, but research that could help others is lost.
    - id: c
      text: >-
        Keep developing the proposal in working hours, so that you can show it deserved a chance.
      reason: >-
        You disregard a clear decision and take time from the new project.
    - id: d
      text: >-
        File your research where others can use it, and ask for a briefing on the new project.
      reason: >-
        The useful work is preserved and you make a prompt start on the new priority.
  most_effective: d
  least_effective: c
  explanation: >-
    When priorities change, keep what is of value and give your full attention to the new work.
- id: situational-52
  topic: adaptability
  text: >-
    At your first review, your manager says that you sometimes interrupt people in meetings. You are surprised,
    as you thought that you were showing enthusiasm. The rest of the review is positive.
  actions:
    - id: a
      text: >-
        Explain that it is just enthusiasm, and that people will get used to your style.
      reason: >-
        You dismiss the feedback and expect everyone else to adapt.
    - id: b
      text: >-
        Thank her, and ask a few colleagues whether they have noticed the same thing.
      reason: >-
        Other views can help, but you have not yet done anything to change.
    - id: c
      text: >-
        Ask for examples, try a different approach and request feedback in a month.
      reason: >-
        You find out what to change and create a way to tell whether you have improved.
    - id: d
      text: >-
        Thank her, and resolve to speak only when you are asked a direct question.
      reason: >-
        You accept the point, but overcorrect and the team loses your ideas.
  most_effective: c
  least_effective: a
  explanation: >-
    Treat surprising feedback as information about your effect on others. Get examples, try a change and
    check whether it has worked.
- id: situational-53
  topic: adaptability
  text: >-
    Your team is moving to new project software next month, after which the old system will be switched
    off. You are very quick with the old system, and found the new one slow and confusing when you first
    tried it. Training sessions are available.
  actions:
    - id: a
      text: >-
        Send the project lead a note of what you found confusing in the new system.
      reason: >-
        Feedback can be useful, but yours rests on one try and does not prepare you.
    - id: b
      text: >-
        Skip the training, and track your work in a private spreadsheet instead.
      reason: >-
        Your work would be invisible to the team, which defeats the shared system.
    - id: c
      text: >-
        Use the old system until it is switched off, then learn the new one as you go.
      reason: >-
        You stay productive now, but will be slow just when there is no alternative.
    - id: d
      text: >-
        Book the training, and practise on a real task before the changeover.
      reason: >-
        You build skill while the old system is still there to fall back on.
  most_effective: d
  least_effective: b
  explanation: >-
    Invest early in a change that is certain to come. Private workarounds cut you off from the team.
- id: situational-54
  topic: adaptability
  text: >-
    An hour before a client presentation, the colleague who was to lead it calls in sick. She can take
    a short call. You helped to prepare the slides and know most of the material. The client has travelled
    three hours to attend, and your manager asks what you want to do.
  actions:
    - id: a
      text: >-
        Suggest looking for a more senior colleague who could present from the slides.
      reason: >-
        They may be more polished, but would know the material less well than you.
    - id: b
      text: >-
        Offer to present, and call your colleague to go over the parts that you know least.
      reason: >-
        The client's journey is not wasted, and you prepare where it matters most.
    - id: c
      text: >-
        Suggest telling the client on arrival that the meeting must move to another day.
      reason: >-
        The client loses a day to travel, although you could have run the meeting.
    - id: d
      text: >-
        Offer to present your own slides, and send the client the others to read afterwards.
      reason: >-
        The meeting goes ahead, but covers less than you could have managed.
  most_effective: b
  least_effective: c
  explanation: >-
    When plans collapse, use the time that you have to close the biggest gaps, and be open about any that
    remain.
- id: situational-55
  topic: adaptability
  text: >-
    In the first week of a new placement, you have spent two hours stuck on an error in an unfamiliar
    system. You have read the guide and tried three fixes. The task is due tomorrow. Your supervisor is
    busy, but has said that you can ask questions.
  actions:
    - id: a
      text: >-
        Ask your supervisor whether someone with more experience could take it over.
      reason: >-
        The task may get done, but you give up the chance to learn.
    - id: b
      text: >-
        Ask your supervisor for a few minutes, setting out what you have tried so far.
      reason: >-
        You have made a fair attempt, and a focused question uses little of their time.
    - id: c
      text: >-
        Move on to other work, and say nothing until you are asked why the task is late.
      reason: >-
        The deadline is missed and nobody has had a chance to help.
    - id: d
      text: >-
        Keep working on it alone for the rest of the day, and ask tomorrow if need be.
      reason: >-
        This shows persistence, but leaves almost no time before the deadline.
  most_effective: b
  least_effective: c
  explanation: >-
    Try for yourself first, then ask a well-prepared question. Knowing when to ask is part of learning
    quickly.
- id: situational-56
  topic: adaptability
  text: >-
    A workshop that you designed and ran for the first time has received poor ratings. Most comments say
    that there was too much lecturing and too little practice, although two people praised it. You are
    due to run it again in three weeks.
  actions:
    - id: a
      text: >-
        Run it unchanged, as the positive comments show that it suits the right audience.
      reason: >-
        You pick out the evidence that you like and ignore the clear majority.
    - id: b
      text: >-
        Replace some of the lecturing with exercises, and try them out on a colleague.
      reason: >-
        You act on the main criticism and test the change before it counts.
    - id: c
      text: >-
        Discard the workshop, and design an entirely new one on a different model.
      reason: >-
        This takes the ratings seriously, but throws away what worked with what did not.
    - id: d
      text: >-
        Ask an experienced trainer to run the next one, so that you can watch and learn.
      reason: >-
        You may learn, but the design is unchanged and you step back from the task.
  most_effective: b
  least_effective: a
  explanation: >-
    After a setback, look for the pattern in the evidence, make a targeted change and test it.
- id: situational-57
  topic: adaptability
  text: >-
    You had hoped that your next six-month placement would be in strategy, but you have been assigned
    to operations because that team needs people. The decision is final. You know little about operations,
    and there are two more placements to come.
  actions:
    - id: a
      text: >-
        Do what is asked of you in operations, and wait to see where you are placed the next time.
      reason: >-
        This is dependable, but passive about both your learning and your goals.
    - id: b
      text: >-
        Set learning goals with the operations manager, and register your interest in strategy for later.
      reason: >-
        You commit to the role and keep your ambition alive through the proper route.
    - id: c
      text: >-
        Ask the programme manager to explain the decision, and to look at it again if possible.
      reason: >-
        Asking why is reasonable, but the decision is final and this does not prepare you.
    - id: d
      text: >-
        Do the minimum in operations, and spend the time saved on helping the strategy team.
      reason: >-
        You let down a team that needs you and harm your reputation with both.
  most_effective: b
  least_effective: d
  explanation: >-
    Make the most of an assignment that you did not choose, while being open about your longer-term goals.
- id: situational-58
  topic: adaptability
  text: >-
    A director asks you to "look into why customers are leaving" and report in three weeks. There is no
    further brief, and nobody has studied the question before. She has said that she is happy to comment
    on ideas, but has no time to plan the work.
  actions:
    - id: a
      text: >-
        Take a first look at the data, and send her a one-page plan to comment on.
      reason: >-
        You create the structure yourself and confirm the direction at little cost to her.
    - id: b
      text: >-
        Read widely on why customers leave other firms before deciding how to begin.
      reason: >-
        Background helps, but it delays work on your own company's evidence.
    - id: c
      text: >-
        Tell her that you will start as soon as she can give you a detailed written brief.
      reason: >-
        You hand back the planning that she has no time for, and nothing gets done.
    - id: d
      text: >-
        Choose the approach that seems best to you, and update her at the halfway point.
      reason: >-
        This shows independence, but half of the time is gone before she can correct your direction.
  most_effective: a
  least_effective: c
  explanation: >-
    With a vague task, propose a structure and check it early. This shows initiative without risking weeks
    of misdirected effort.
- id: situational-59
  topic: adaptability
  text: >-
    You have recommended a supplier to your manager, who plans to sign the contract on Friday. On Wednesday,
    a new intern shows you recent accounts which suggest that the supplier may be in serious financial
    trouble. You had not seen them.
  actions:
    - id: a
      text: >-
        Stand by your recommendation, and keep an eye on the supplier after the signing.
      reason: >-
        Your manager signs without knowing of a serious risk that you were shown.
    - id: b
      text: >-
        Forward the accounts to your manager without comment, in case they are of use.
      reason: >-
        The information is passed on, but its importance may be missed.
    - id: c
      text: >-
        Withdraw your recommendation at once, and propose the second-placed supplier.
      reason: >-
        You respond to the risk, but overturn your advice before checking the evidence.
    - id: d
      text: >-
        Check the accounts today, and tell your manager what they mean for your advice.
      reason: >-
        You test the evidence and update your manager before the commitment is made.
  most_effective: d
  least_effective: a
  explanation: >-
    Be willing to revise your view when the evidence changes, whoever supplies it. Check it quickly and
    tell the decision-maker.
- id: situational-60
  topic: adaptability
  text: >-
    You have just moved to a team that checks every client letter twice before sending it. Your previous
    team checked letters once, and the second check seems to you to waste time. You have been in the new
    team for three days.
  actions:
    - id: a
      text: >-
        Follow the process, and keep your doubts to yourself as you are new to the team.
      reason: >-
        This is safe, but you learn nothing and a possible improvement is lost.
    - id: b
      text: >-
        Propose at the next meeting that the team adopts your previous team's method.
      reason: >-
        This is open, but premature when you do not know what the check is for.
    - id: c
      text: >-
        Follow the process, and ask why it was introduced before suggesting any change.
      reason: >-
        You respect the team's experience and learn whether your idea has merit.
    - id: d
      text: >-
        Check your own letters only once, and use the results to show that it is enough.
      reason: >-
        You drop a control without permission or any knowledge of the risk that it covers.
  most_effective: c
  least_effective: d
  explanation: >-
    Learn why a process exists before trying to change it. A newcomer's ideas carry more weight once they
    take account of the reasons.
