# One rubric for each question type. `subject_groups` are the files in subjects/ that its questions draw on.
#
# A criterion's score is the sum of count / target over its `signals`, limited to 1. The weights of a rubric
# add up to 1. `dimension` is the bar that it contributes to. `strengths` has the praise for each signal
# that shows the criterion directly. `advice` completes "Take it further by ...".
# A criterion does not apply to a question whose main subject is in its `excluded_subject_ids`.
# `follow_up` has to suit every question of the type that the criterion applies to.
# `prompt` is added to the rewritten example, at `position`, when the criterion is not met.
competency:
  label: Your experience
  opening: "This happened when [where you were and what your role was]."
  rating_thresholds: [0.18, 0.48, 0.82]
  subject_groups: [experiences]
  outline: >-
    When I was [where you were and what your role was], [what happened that fits the question]. I [the first
    thing you did yourself], because [your reason]. I then [your next step]. As a result, [what changed].
    Since then, I [what you now do differently].
  criteria:
    - dimension: specifics
      weight: 0.22
      signals: {concrete_detail: 22}
      strengths:
        concrete_detail: "You gave detail that an interviewer can picture: “{quote}”."
      advice: adding more detail about what made it hard
      improvement: "Add detail to “{quote}”. Say where you were, who was involved and what made it hard."
      prompt: "The difficulty was [what exactly made it hard, and what was at stake]."
      position: after_opening
      follow_up: Can you give me more detail? Where were you, and what was at stake?
    - dimension: own_actions
      weight: 0.22
      signals: {own_action: 4}
      strengths:
        own_action: "You said what you did yourself: “{quote}”."
      advice: giving more of the steps that you took yourself
      improvement: "After “{quote}”, take the interviewer through two or three steps that you took yourself."
      prompt: "My own part was to [two or three steps you took yourself]."
      position: after_actions
      follow_up: What did you do yourself? Take me through your own steps.
    - dimension: outcome
      weight: 0.22
      signals: {outcome: 2}
      strengths:
        outcome: "You showed what came of it: “{quote}”."
      advice: showing what changed and how you know
      improvement: "You end on “{quote}”. Say what changed because of your work, and how you know."
      prompt: "As a result, [what changed, and how you know]."
      position: before_reflection
      follow_up: How did it turn out? What changed because of what you did?
    - dimension: reasoning
      weight: 0.18
      signals: {reason: 2, insight: 3}
      strengths:
        reason: "You let the interviewer hear your thinking: “{quote}”."
        insight: "You said what you noticed or worked out: “{quote}”."
      advice: explaining why you chose your approach
      improvement: "You say “{quote}”. Add why you went about it that way."
      prompt: "I chose to [your main step] because [your reason, and the option you ruled out]."
      position: after_actions
      follow_up: Why did you choose that approach? What else did you consider?
    - dimension: reflection
      weight: 0.16
      signals: {reflection: 1}
      strengths:
        reflection: "You drew a lesson from it: “{quote}”."
      advice: saying what you now do differently
      improvement: "After “{quote}”, add one sentence on what you learned or now do differently."
      prompt: "Since then, I [what you now do differently]."
      position: end

motivational:
  label: Motivation
  opening: "What draws me to this work is [the part of it that interests you most]."
  rating_thresholds: [0.16, 0.49, 0.82]
  subject_groups: [motives, sectors]
  outline: >-
    My interest began when I [an experience of your own], and what I enjoyed most was [the part that drew you
    in]. I am applying to you because [something you have found out that is true only of this employer]. That
    matters to me because [how it fits what you want to learn or do].
  criteria:
    - dimension: own_actions
      weight: 0.25
      signals: {own_action: 3, past_event: 8}
      strengths:
        own_action: "You backed your interest with your own experience: “{quote}”."
      advice: describing something you did that tested your interest
      improvement: "Back up “{quote}” with something you did that sparked or tested your interest."
      prompt: "My interest grew when I [something you did, and what you enjoyed about it]."
      position: after_opening
      follow_up: Which experience of your own lies behind that answer? What did you do?
    - dimension: specifics
      weight: 0.2
      excluded_subject_ids: future, expectations, degree, leaving, work_motive
      signals: {employer_detail: 4, research: 3}
      strengths:
        employer_detail: "You said something particular to this employer: “{quote}”."
        research: "You showed that you have looked into it: “{quote}”."
      advice: naming something that only this employer offers
      improvement: "You say “{quote}”. Tie that to this employer with a project, a person you met or a part of their training."
      prompt: "I am applying to you in particular because of [a project, person or part of the training that only this employer has]."
      position: end
      follow_up: Why with us in particular? What have you found out that you could not say of any other employer?
    - dimension: specifics
      weight: 0.3
      signals: {concrete_detail: 24}
      strengths:
        concrete_detail: "You gave real detail: “{quote}”."
      advice: naming the parts of the work that appeal to you
      improvement: "Go one level deeper than “{quote}”. Which part of the day-to-day work do you mean?"
      prompt: "The part of the work that appeals most is [a task you would do in the job]."
      position: end
    - dimension: reasoning
      weight: 0.15
      signals: {reason: 2, aspiration: 2, enthusiasm: 4}
      strengths:
        aspiration: "You said what you want from the work: “{quote}”."
        reason: "You gave a reason: “{quote}”."
      advice: linking it to what you want to learn or do next
      improvement: "You say “{quote}”. Connect that to what you want to learn or do next."
      prompt: "That matters to me because [how it fits what you want to learn or do]."
      position: end
    - dimension: reflection
      weight: 0.1
      signals: {reflection: 1, insight: 1, enthusiasm: 2}
      strengths:
        reflection: "You said what your experience has taught you: “{quote}”."
        enthusiasm: "You said what you enjoy: “{quote}”."
      advice: saying what kind of work suits you, and how you know
      improvement: "After “{quote}”, say what your experience has shown you about the work that suits you."
      prompt: "My experience so far has shown me that [the kind of work that suits you]."
      position: end

strengths:
  label: Strengths
  opening: "For me, it is [your honest answer, in a few words]."
  rating_thresholds: [0.05, 0.45, 0.8]
  subject_groups: [traits]
  outline: >-
    For me, it is [your honest answer, in a few words]. For example, when [a recent occasion], I [what you did],
    and [what came of it]. Knowing this about myself, I [how you use it or manage it at work].
  criteria:
    - dimension: own_actions
      weight: 0.27
      signals: {own_action: 3, habit: 6}
      strengths:
        own_action: "You backed it with something you did: “{quote}”."
        habit: "You said how it shows in practice: “{quote}”."
      advice: backing it with one recent occasion
      improvement: "You say “{quote}”. Back it up with one recent occasion and what you did."
      prompt: "For example, when [a recent occasion], I [what you did]."
      position: after_actions
      follow_up: Can you give me a recent example of that? What did you do?
    - dimension: specifics
      weight: 0.33
      signals: {concrete_detail: 20}
      strengths:
        concrete_detail: "The detail makes it believable: “{quote}”."
      advice: adding more detail about a particular occasion
      improvement: "Add detail to “{quote}”. Name the place, the task or the person."
      prompt: "It shows most when [a particular task or setting]."
      position: after_opening
    - dimension: outcome
      weight: 0.2
      signals: {outcome: 2}
      strengths:
        outcome: "You showed the effect: “{quote}”."
      advice: showing what difference it has made
      improvement: "After “{quote}”, say what difference this has made, or what someone else noticed."
      prompt: "I have seen the difference in [what changed, or what someone else noticed]."
      position: before_reflection
      follow_up: How has that affected your work or your studies?
    - dimension: reflection
      weight: 0.2
      signals: {reflection: 2, enthusiasm: 2, reason: 3}
      strengths:
        reflection: "You showed that you know yourself: “{quote}”."
        enthusiasm: "You said what you enjoy: “{quote}”."
      advice: saying what it would mean in this job
      improvement: "After “{quote}”, say what this tells you about yourself and why it matters in this job."
      prompt: "In this job, that means [how you would use it or manage it]."
      position: end

situational:
  label: Judgement
  opening: "My priority would be [what matters most in this situation]."
  rating_thresholds: [0.12, 0.45, 0.72]
  subject_groups: [scenarios, sectors]
  outline: >-
    First, I would [your first step], because [what is most at risk]. I would then speak to [who needs to know]
    and [what you would propose]. If that did not work, I would [your fallback]. Afterwards, I would [how you
    would stop it happening again].
  criteria:
    - dimension: own_actions
      weight: 0.2
      signals: {planned_step: 5, habit: 8, own_action: 8}
      strengths:
        planned_step: "You committed to clear steps: “{quote}”."
        habit: "You committed to clear steps: “{quote}”."
      advice: setting out your steps in order
      improvement: "Build on “{quote}”: set out what you would do first, next and last."
      prompt: "I would then [your next step]."
      position: after_actions
      follow_up: Take me through it step by step. What would you do first, and what next?
    - dimension: reasoning
      weight: 0.27
      signals: {reason: 3}
      strengths:
        reason: "You gave the reason behind your choice: “{quote}”."
      advice: saying what is at risk, and for whom
      improvement: "You say “{quote}”. Add your reason: what is at risk, and for whom?"
      prompt: "That matters because [what is at risk, and for whom]."
      position: after_first_action
      follow_up: Why would you go about it that way? What matters most here?
    - dimension: specifics
      weight: 0.28
      signals: {concrete_detail: 22}
      strengths:
        concrete_detail: "You gave practical detail: “{quote}”."
      advice: saying exactly what you would check and say
      improvement: "Make “{quote}” concrete: what exactly would you check, and what would you say?"
      prompt: "I would also check [the facts you would need]."
      position: after_actions
    - dimension: outcome
      weight: 0.15
      signals: {contingency: 1}
      strengths:
        contingency: "You planned for more than one outcome: “{quote}”."
      advice: giving a fallback in case your first step fails
      improvement: "You say “{quote}”. Add what you would do if that did not work."
      prompt: "If my first approach did not work, I would [your fallback]."
      position: end
      follow_up: Suppose that did not work. What would you do then?
    - dimension: reflection
      weight: 0.1
      signals: {follow_through: 2}
      strengths:
        follow_through: "You thought beyond the immediate fix: “{quote}”."
      advice: saying how you would follow up
      improvement: "After “{quote}”, say how you would follow up or stop it happening again."
      prompt: "Afterwards, I would [how you would follow up or stop it happening again]."
      position: end

commercial_awareness:
  label: Commercial awareness
  opening: "I would pick [one named company, event or trend]."
  rating_thresholds: [0.12, 0.46, 0.73]
  subject_groups: [issues, sectors]
  limitation: It cannot check whether what you say about companies, markets or the news is true or up to date.
  outline: >-
    I would pick [one named company, event or trend]. It matters because [how it changes costs, income or
    demand]. On the other hand, [a risk or a counter-argument]. For you, I think it means [what this employer
    should do or watch].
  criteria:
    - dimension: specifics
      weight: 0.4
      signals: {concrete_detail: 32}
      strengths:
        concrete_detail: "You got down to particulars: “{quote}”."
      advice: naming a company, event or figure
      improvement: "Support “{quote}” with one company, event or figure that you have followed."
      prompt: "One example is [a named company, event or figure]."
      position: after_opening
      follow_up: Can you be more specific? Which facts or examples support that?
    - dimension: reasoning
      weight: 0.25
      signals: {reason: 4, consequence: 5}
      strengths:
        reason: "You traced cause and effect: “{quote}”."
        consequence: "You traced cause and effect: “{quote}”."
      advice: following the effect through to costs, income or demand
      improvement: "You say “{quote}”. Follow it through: what happens next, to costs, demand or the people served?"
      prompt: "This matters because [how it changes costs, income or demand]."
      position: after_opening
      follow_up: Follow that through for me. Who is affected, and how?
    - dimension: reflection
      weight: 0.15
      signals: {trade_off: 2}
      strengths:
        trade_off: "You set one point against another: “{quote}”."
      advice: weighing a risk or a counter-argument
      improvement: "Test “{quote}” against a risk or a counter-argument."
      prompt: "On the other hand, [a risk or a counter-argument]."
      position: end
    - dimension: outcome
      weight: 0.2
      signals: {employer_detail: 6, opinion: 3}
      strengths:
        opinion: "You reached a view of your own: “{quote}”."
      advice: ending with your own view of what it means for this employer
      improvement: "You end on “{quote}”. Finish with your own view of what it means for this employer."
      prompt: "For you, I think it means [what this employer should do or watch]."
      position: end
      follow_up: What should an organisation like ours take from that?

technical:
  label: Role knowledge
  opening: "In short, [the answer in one plain sentence]."
  rating_thresholds: [0.05, 0.4, 0.7]
  subject_groups: [concepts, sectors]
  limitation: It cannot tell whether a technical answer is correct, only how well it is explained, so check your facts.
  outline: >-
    In short, [the answer in one plain sentence]. It works that way because [the principle behind it]. For
    example, [a case from your studies or work]. The main limit is [when it does not apply, or what it costs].
  criteria:
    - dimension: specifics
      weight: 0.45
      signals: {concrete_detail: 26}
      strengths:
        concrete_detail: "You explained it in concrete terms: “{quote}”."
      advice: naming the parts or steps involved
      improvement: "Go further than “{quote}”. Name the parts or steps involved."
      prompt: "In practice, that involves [the main parts or steps]."
      position: end
      follow_up: Can you go one level deeper? Take me through the detail.
    - dimension: reasoning
      weight: 0.23
      signals: {reason: 3, consequence: 4}
      strengths:
        reason: "You explained why, as well as what: “{quote}”."
      advice: explaining the principle behind it
      improvement: "You say “{quote}”. Explain the principle behind it."
      prompt: "This matters because [the principle behind it]."
      position: end
      follow_up: What is the reasoning behind that?
    - dimension: own_actions
      weight: 0.2
      signals: {own_action: 2, illustration: 2}
      strengths:
        own_action: "You tied it to something you have done: “{quote}”."
      advice: adding an example from your own studies or work
      improvement: "After “{quote}”, give an example, ideally from your own studies or work."
      prompt: "For example, [a case from your own studies or work]."
      position: end
      follow_up: Can you give me an example, from your own studies or work if you have one?
    - dimension: reflection
      weight: 0.12
      signals: {trade_off: 2, contingency: 3}
      strengths:
        trade_off: "You drew a distinction: “{quote}”."
      advice: mentioning a limit or a trade-off
      improvement: "After “{quote}”, mention a limit or a trade-off."
      prompt: "The main limit is [when it does not apply, or what it costs]."
      position: end
