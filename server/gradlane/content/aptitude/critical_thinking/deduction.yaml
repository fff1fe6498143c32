topic: deduction
label: Deduction
instructions: >-
  Treat the premises as true and use nothing else. A conclusion follows only if it must be true. If it
  is merely possible or likely, it does not follow. "Some" means at least one, and possibly all. "Most"
  means more than half.
options:
  - id: follows
    label: Conclusion follows
  - id: does_not_follow
    label: Conclusion does not follow
passages:
  - id: deduction-01
    text: >-
      All of the auditors at Kelmore Partners have passed an ethics examination. Some of the firm's auditors
      work part time. Nobody who has passed the ethics examination needs to attend the induction seminar.
    items:
      - id: deduction-01-1
        statement: >-
          Everyone at the firm who has passed the ethics examination is an auditor.
        answer: does_not_follow
        explanation: >-
          This reverses the first premise. All auditors have passed, but people in other jobs may have
          passed too.
      - id: deduction-01-2
        statement: >-
          Anyone who needs to attend the induction seminar is not a Kelmore auditor.
        answer: follows
        explanation: >-
          Someone who needs to attend cannot have passed the examination, and every Kelmore auditor has
          passed it.
      - id: deduction-01-3
        statement: >-
          Some people who work part time do not need to attend the induction seminar.
        answer: follows
        explanation: >-
          The part-time auditors have passed the examination, like all the firm's auditors, and nobody
          who has passed it needs to attend.
  - id: deduction-02
    text: >-
      If a shipment is delayed at customs, the client is always notified. Whenever a client is notified
      about a shipment, a case file is opened for it. No case file was opened for shipment 41. A case
      file was opened for shipment 52.
    items:
      - id: deduction-02-1
        statement: >-
          Shipment 41 reached its client on time.
        answer: does_not_follow
        explanation: >-
          We can rule out only a delay at customs. The shipment could have been held up somewhere else.
      - id: deduction-02-2
        statement: >-
          Shipment 41 was not delayed at customs.
        answer: follows
        explanation: >-
          A customs delay leads to a notification and then to a case file. There is no file, so there
          cannot have been such a delay.
      - id: deduction-02-3
        statement: >-
          The client was notified about shipment 52.
        answer: does_not_follow
        explanation: >-
          A notification always produces a file, but files may be opened for other reasons. You cannot
          reason backwards from the result to this cause.
  - id: deduction-03
    text: >-
      Some of the start-ups at Wrenfield Park are profitable. All profitable companies at the park pay
      full rent. Some companies that pay full rent have reserved parking.
    items:
      - id: deduction-03-1
        statement: >-
          Some of the start-ups at the park have reserved parking.
        answer: does_not_follow
        explanation: >-
          The full-rent companies with parking need not include any start-ups. Two groups described by
          "some" may not overlap.
      - id: deduction-03-2
        statement: >-
          Start-ups at the park that are not profitable pay a reduced rent.
        answer: does_not_follow
        explanation: >-
          The premises say what profitable companies pay and are silent about the rest, who might pay
          full rent too.
      - id: deduction-03-3
        statement: >-
          At least one start-up at the park pays full rent.
        answer: follows
        explanation: >-
          Some start-ups are profitable, and every profitable company at the park pays full rent.
  - id: deduction-04
    text: >-
      Only employees with security clearance may enter the data centre. No contractor at Halden Systems
      has security clearance. Every network engineer at Halden Systems has security clearance.
    items:
      - id: deduction-04-1
        statement: >-
          No contractor at Halden Systems may enter the data centre.
        answer: follows
        explanation: >-
          Entry requires clearance, and no contractor has it. Lacking a necessary condition settles the
          matter.
      - id: deduction-04-2
        statement: >-
          Every network engineer at Halden Systems may enter the data centre.
        answer: does_not_follow
        explanation: >-
          "Only" makes clearance necessary for entry, not sufficient. There may be other conditions that
          some engineers do not meet.
      - id: deduction-04-3
        statement: >-
          None of the network engineers at Halden Systems is a contractor there.
        answer: follows
        explanation: >-
          All of the engineers have clearance and none of the contractors does, so nobody can be in both
          groups.
  - id: deduction-05
    text: >-
      Last year, the Derby branch sold more than the Exeter branch. The Exeter branch sold more than the
      Fife branch. The Gower branch sold less than the Derby branch. The company has no other branches.
    items:
      - id: deduction-05-1
        statement: >-
          At least two branches sold more than the Fife branch last year.
        answer: follows
        explanation: >-
          Exeter sold more than Fife, and Derby sold more than Exeter. That makes two, wherever Gower
          stands.
      - id: deduction-05-2
        statement: >-
          The Fife branch had the lowest sales in the company last year.
        answer: does_not_follow
        explanation: >-
          Gower is known only to be below Derby. It could be above or below Fife.
      - id: deduction-05-3
        statement: >-
          The Derby branch had the highest sales in the company last year.
        answer: follows
        explanation: >-
          Derby beat Exeter, and so Fife too, and it also beat Gower. There are no other branches.
  - id: deduction-06
    text: >-
      Most of this year's graduates at Ashcombe Energy studied engineering. Most of this year's graduates
      at the company are based in Aberdeen. All of the graduates based in Aberdeen receive a housing allowance.
    items:
      - id: deduction-06-1
        statement: >-
          At least one graduate who studied engineering receives a housing allowance.
        answer: follows
        explanation: >-
          Two majorities of the same group must overlap. So at least one engineering graduate is in Aberdeen
          and receives the allowance.
      - id: deduction-06-2
        statement: >-
          Some of this year's graduates do not receive a housing allowance.
        answer: does_not_follow
        explanation: >-
          Graduates based elsewhere may receive an allowance too. The premises do not say that it is limited
          to Aberdeen.
      - id: deduction-06-3
        statement: >-
          Most of the graduates based in Aberdeen studied engineering.
        answer: does_not_follow
        explanation: >-
          The overlap can be small. Among nine graduates, five could be engineers and five in Aberdeen,
          with just one in both groups.
  - id: deduction-07
    text: >-
      Every proposal is reviewed by either the finance committee or the risk committee, but never by both.
      All proposals worth more than £1 million are reviewed by the risk committee. The Larch proposal
      was reviewed by the finance committee.
    items:
      - id: deduction-07-1
        statement: >-
          The risk committee reviews no proposals worth under £1 million.
        answer: does_not_follow
        explanation: >-
          All large proposals go to the risk committee, but nothing stops it from reviewing smaller ones
          as well.
      - id: deduction-07-2
        statement: >-
          The finance committee reviews more proposals than the risk committee.
        answer: does_not_follow
        explanation: >-
          The premises give rules for allocating proposals but no numbers. Either committee could be the
          busier.
      - id: deduction-07-3
        statement: >-
          The Larch proposal is worth £1 million or less.
        answer: follows
        explanation: >-
          It went to the finance committee, so it did not go to the risk committee. Any proposal above
          £1 million would have done.
  - id: deduction-08
    text: >-
      No product that contains nuts is made at the Selby factory. All of Dunmere's cereal bars are made
      at the Selby factory. Some of Dunmere's best-selling products contain nuts.
    items:
      - id: deduction-08-1
        statement: >-
          All of Dunmere's nut-free products are made at the Selby factory.
        answer: does_not_follow
        explanation: >-
          Everything made at Selby is nut-free, but that cannot be reversed. Nut-free products may be
          made elsewhere too.
      - id: deduction-08-2
        statement: >-
          Some of Dunmere's best-selling products are not cereal bars.
        answer: follows
        explanation: >-
          The best-sellers with nuts cannot be made at Selby, whereas all the cereal bars are. Those best-sellers
          must be something else.
      - id: deduction-08-3
        statement: >-
          None of Dunmere's cereal bars is among its best-selling products.
        answer: does_not_follow
        explanation: >-
          Only some best-sellers are known to contain nuts. Others could be nut-free cereal bars.
  - id: deduction-09
    text: >-
      A trainee is never promoted unless they have both completed a placement and passed the final assessment.
      Omar, a trainee, completed a placement but was not promoted. Beth, another trainee, was promoted.
    items:
      - id: deduction-09-1
        statement: >-
          Omar and Beth have both completed a placement.
        answer: follows
        explanation: >-
          We are told that Omar has. Beth was promoted, which cannot happen without a placement.
      - id: deduction-09-2
        statement: >-
          No trainee who has yet to pass the final assessment has been promoted.
        answer: follows
        explanation: >-
          Passing is one of two necessary conditions, so anyone who has not passed cannot have been promoted.
      - id: deduction-09-3
        statement: >-
          Omar did not pass the final assessment.
        answer: does_not_follow
        explanation: >-
          The two conditions are required for promotion but do not guarantee it. Omar could have met both
          and still not been promoted.
  - id: deduction-10
    text: >-
      All of the funds that Averill Capital launched before 2015 invest in property. None of its funds
      that invest in property allows daily withdrawals. Some of its funds that allow daily withdrawals
      charge an exit fee.
    items:
      - id: deduction-10-1
        statement: >-
          Every Averill fund launched in 2015 or later allows daily withdrawals.
        answer: does_not_follow
        explanation: >-
          The older funds do not allow them, but it does not follow that all newer funds do. A newer fund
          might invest in property.
      - id: deduction-10-2
        statement: >-
          Some Averill funds that charge an exit fee were launched in 2015 or later.
        answer: follows
        explanation: >-
          The funds with both daily withdrawals and an exit fee cannot invest in property, so they cannot
          date from before 2015.
      - id: deduction-10-3
        statement: >-
          None of the Averill funds that invest in property charges an exit fee.
        answer: does_not_follow
        explanation: >-
          Some funds with daily withdrawals charge a fee, but that does not stop property funds from charging
          one too.
