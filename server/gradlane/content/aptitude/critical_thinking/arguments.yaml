topic: arguments
label: Evaluating arguments
instructions: >-
  Treat what the argument claims as true and set your own opinion aside. A strong argument is both important
  and directly related to the question. An argument is weak if it is trivial, misses the question or rests
  on faulty reasoning.
options:
  - id: strong
    label: Strong argument
  - id: weak
    label: Weak argument
passages:
  - id: arguments-01
    text: >-
      Should employers be required to state a salary range in every job advertisement?
    items:
      - id: arguments-01-1
        statement: >-
          Yes; advertisements that include figures tend to look tidier on the page than those that consist
          entirely of words.
        answer: weak
        explanation: >-
          Appearance is a trivial matter beside a legal duty on every employer. Relevance without importance
          makes a weak argument.
      - id: arguments-01-2
        statement: >-
          Yes; published ranges reduce unjustified pay gaps between people who are hired to do the same
          work.
        answer: strong
        explanation: >-
          Taken as true, this is an important benefit that comes directly from the proposal.
      - id: arguments-01-3
        statement: >-
          No; employers have been advertising jobs without stating the salary for as long as anyone can
          remember.
        answer: weak
        explanation: >-
          That a practice is old does not show that it is good. The argument names no harm that the change
          would cause.
  - id: arguments-02
    text: >-
      Should city centres charge drivers a fee to enter at peak times?
    items:
      - id: arguments-02-1
        statement: >-
          No; the fee would fall hardest on low-paid workers who have no other way of reaching their jobs.
        answer: strong
        explanation: >-
          This identifies a serious and unfair cost that the charge itself would create.
      - id: arguments-02-2
        statement: >-
          No; the councillors who favour the charge are rarely seen using the buses themselves.
        answer: weak
        explanation: >-
          This attacks the supporters instead of the proposal. Their habits say nothing about whether
          a charge would work.
      - id: arguments-02-3
        statement: >-
          Yes; such charges cut the traffic pollution that causes serious illness among people who live
          in city centres.
        answer: strong
        explanation: >-
          Public health is an important matter, and the argument ties it directly to the charge.
  - id: arguments-03
    text: >-
      Should all university degrees include a compulsory work placement?
    items:
      - id: arguments-03-1
        statement: >-
          Yes; universities ought to do much more to look after the mental health of their students.
        answer: weak
        explanation: >-
          The concern is important, but the argument does not connect it to placements. It answers a different
          question.
      - id: arguments-03-2
        statement: >-
          No; there are too few placements, so many students would be unable to graduate through no fault
          of their own.
        answer: strong
        explanation: >-
          This is a major practical consequence of making placements compulsory for everyone.
      - id: arguments-03-3
        statement: >-
          Yes; a friend of mine did a placement in her second year and was later offered a job by the
          same firm.
        answer: weak
        explanation: >-
          One person's experience cannot justify a rule for every student on every course.
  - id: arguments-04
    text: >-
      Should a manufacturer buy a critical component from a single supplier in order to obtain a lower
      price?
    items:
      - id: arguments-04-1
        statement: >-
          Yes; without the saving, the manufacturer cannot match its rivals' prices and will lose its
          main customers.
        answer: strong
        explanation: >-
          Accepting the claim as true, the survival of the business is at stake. That is both relevant
          and important.
      - id: arguments-04-2
        statement: >-
          Yes; buying from one supplier is the right approach, because it is better than buying from several.
        answer: weak
        explanation: >-
          The reason only restates the conclusion. A circular argument gives no evidence.
      - id: arguments-04-3
        statement: >-
          No; one fire or strike at that supplier would halt all production for months.
        answer: strong
        explanation: >-
          This is a severe risk that arises directly from depending on one source.
  - id: arguments-05
    text: >-
      Should companies be banned from using software alone to reject job applicants?
    items:
      - id: arguments-05-1
        statement: >-
          Yes; such software can repeat past discrimination on a large scale without anyone noticing.
        answer: strong
        explanation: >-
          Unfair treatment of many applicants is a serious harm, and it bears directly on leaving decisions
          to software alone.
      - id: arguments-05-2
        statement: >-
          No; once this is banned, governments will go on to ban every other use of computers at work.
        answer: weak
        explanation: >-
          This leaps to an extreme outcome without showing how one step leads to the next. It does not
          address the merits of this ban.
      - id: arguments-05-3
        statement: >-
          No; reviewing every application by hand would cost so much that many firms would stop advertising
          jobs openly.
        answer: strong
        explanation: >-
          If true, the ban would harm the very applicants whom it is meant to protect. That is an important,
          direct consequence.
  - id: arguments-06
    text: >-
      Should the government pay for insulation in the homes of low-income households?
    items:
      - id: arguments-06-1
        statement: >-
          Yes; cold homes cause illnesses that cost the state more to treat than the insulation would
          cost to fit.
        answer: strong
        explanation: >-
          This deals with both health and public money, and shows why the government in particular should
          pay.
      - id: arguments-06-2
        statement: >-
          No; insulating these homes would not, by itself, put an end to poverty in this country.
        answer: weak
        explanation: >-
          The policy does not claim to end poverty. Rejecting a measure because it fails to solve everything
          is weak reasoning.
      - id: arguments-06-3
        statement: >-
          No; some householders would have to spend an hour or two tidying their lofts before the installers
          could start.
        answer: weak
        explanation: >-
          A small, one-off inconvenience carries almost no weight against a national policy on health
          and energy.
  - id: arguments-07
    text: >-
      Should a professional services firm move all of its staff to a four-day week on full pay?
    items:
      - id: arguments-07-1
        statement: >-
          Yes; similar firms that did so kept their output and halved the loss of experienced staff.
        answer: strong
        explanation: >-
          Evidence from comparable firms on output and retention goes to the heart of the decision.
      - id: arguments-07-2
        statement: >-
          No; the clients who provide most of its income would leave if their advisers were available
          on fewer days.
        answer: strong
        explanation: >-
          Losing most of its income would be a grave result, and it stems directly from the change.
      - id: arguments-07-3
        statement: >-
          Yes; the four-day week is being talked about a great deal on social media at the moment.
        answer: weak
        explanation: >-
          Attention is not evidence. The argument says nothing about the effect on the firm, its staff
          or its clients.
  - id: arguments-08
    text: >-
      Should supermarkets be required to give unsold, edible food to charities?
    items:
      - id: arguments-08-1
        statement: >-
          No; most charities cannot store chilled food safely, so vulnerable people would be put at risk.
        answer: strong
        explanation: >-
          A risk to the health of those receiving the food is important and directly related to the proposal.
      - id: arguments-08-2
        statement: >-
          Yes; it would feed many thousands of people who now go hungry, using food that is currently
          destroyed.
        answer: strong
        explanation: >-
          This gives a substantial benefit that follows directly from the requirement.
      - id: arguments-08-3
        statement: >-
          Yes; charities are run by dedicated people, and many of them have served their communities for
          decades.
        answer: weak
        explanation: >-
          Praise for charities does not show that compulsory food donations would do any good.
  - id: arguments-09
    text: >-
      Should banks be required to keep a branch open in every town?
    items:
      - id: arguments-09-1
        statement: >-
          No; several well-known television presenters have said that they no longer visit a branch.
        answer: weak
        explanation: >-
          The habits of a few celebrities are no guide to what a town's residents need.
      - id: arguments-09-2
        statement: >-
          Yes; either every town keeps its bank branch or the whole country will have to give up using
          money.
        answer: weak
        explanation: >-
          This is a false choice. It ignores obvious alternatives such as shared counters, post offices
          and cash machines.
      - id: arguments-09-3
        statement: >-
          Yes; many elderly and disabled customers cannot bank online and would lose access to their own
          money.
        answer: strong
        explanation: >-
          Exclusion from an essential service is a serious harm that the requirement would directly prevent.
  - id: arguments-10
    text: >-
      Should the voting age in general elections be lowered to 16?
    items:
      - id: arguments-10-1
        statement: >-
          No; the leaflets that explain who is allowed to vote would all have to be reworded.
        answer: weak
        explanation: >-
          A minor administrative task is trivial beside the question of who should have the vote.
      - id: arguments-10-2
        statement: >-
          Yes; people who first vote at 16 are far more likely to keep voting, which makes governments
          more representative.
        answer: strong
        explanation: >-
          Taken as true, this is a lasting benefit to democracy that results directly from the change.
      - id: arguments-10-3
        statement: >-
          No; most 16-year-olds are under such pressure from parents that their votes would not be freely
          cast.
        answer: strong
        explanation: >-
          You may doubt the claim, but you must treat it as true. Whether votes are free is central to
          an election.
