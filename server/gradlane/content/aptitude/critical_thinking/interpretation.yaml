topic: interpretation
label: Interpretation
instructions: >-
  Treat the passage as true. Decide whether the conclusion follows from it beyond reasonable doubt. A
  conclusion that is plausible but goes further than the evidence does not follow.
options:
  - id: follows
    label: Conclusion follows
  - id: does_not_follow
    label: Conclusion does not follow
passages:
  - id: interpretation-01
    text: >-
      A study of 5,000 office workers found that those who cycled to work took an average of four days
      of sick leave a year. Those who did not cycle took an average of seven. The workers had chosen for
      themselves how to travel.
    items:
      - id: interpretation-01-1
        statement: >-
          Persuading the other workers to cycle would reduce the amount of sick leave that they take.
        answer: does_not_follow
        explanation: >-
          The study shows an association, not a cause. People who were already healthier may be the ones
          who chose to cycle.
      - id: interpretation-01-2
        statement: >-
          Across all 5,000 workers, average sick leave was less than seven days a year.
        answer: follows
        explanation: >-
          The overall average must lie between the two group averages of four and seven days.
      - id: interpretation-01-3
        statement: >-
          The workers who took the most sick leave of all did not cycle to work.
        answer: does_not_follow
        explanation: >-
          Averages say little about individuals. A few cyclists could have had the longest absences while
          their group's average stayed low.
  - id: interpretation-02
    text: >-
      Between 2019 and 2024, Pellam Books' annual revenue rose from £20 million to £30 million. Over the
      same period, the share of its revenue that came from printed books fell from 80% to 60%. The rest
      came from digital products.
    items:
      - id: interpretation-02-1
        statement: >-
          The company was more profitable in 2024 than it had been in 2019.
        answer: does_not_follow
        explanation: >-
          Profit depends on costs as well as revenue, and the passage gives no costs.
      - id: interpretation-02-2
        statement: >-
          Digital products accounted for most of the growth in revenue over the period.
        answer: follows
        explanation: >-
          Digital revenue rose from £4 million to £12 million, which is £8 million of the £10 million
          increase.
      - id: interpretation-02-3
        statement: >-
          Revenue from printed books was higher in 2024 than it had been in 2019.
        answer: follows
        explanation: >-
          It rose from 80% of £20 million (£16 million) to 60% of £30 million (£18 million). A falling
          share can hide a rising amount.
  - id: interpretation-03
    text: >-
      Stanmoor Hotels emailed a survey to all 10,000 guests who stayed in June. Of the 800 who replied,
      90% rated their stay as good or excellent. The most common complaint among those who replied was
      slow wireless internet.
    items:
      - id: interpretation-03-1
        statement: >-
          About nine in ten of all June's guests thought that their stay was good or excellent.
        answer: does_not_follow
        explanation: >-
          Only 8% replied, and they chose to do so. Their views may differ from those of the 9,200 who
          stayed silent.
      - id: interpretation-03-2
        statement: >-
          More than 700 of June's guests gave their stay a rating of good or excellent.
        answer: follows
        explanation: >-
          Ninety per cent of the 800 replies is 720 guests. This claim stays within the people who answered.
      - id: interpretation-03-3
        statement: >-
          Most of the guests who replied complained about the wireless internet.
        answer: does_not_follow
        explanation: >-
          The most common complaint need not come from a majority. It could have been made by only a few
          dozen people.
  - id: interpretation-04
    text: >-
      In each of the last 12 quarters, Torvale's Swindon plant has had a lower proportion of faulty units
      than its Telford plant. Both plants make the same product. In every one of those quarters, Swindon
      made three times as many units as Telford.
    items:
      - id: interpretation-04-1
        statement: >-
          Over the 12 quarters taken together, Swindon had the lower proportion of faulty units.
        answer: follows
        explanation: >-
          Swindon's rate was lower in every quarter, and the ratio of the plants' output never changed,
          so combining quarters cannot reverse the order.
      - id: interpretation-04-2
        statement: >-
          Swindon produced fewer faulty units than Telford over the 12 quarters.
        answer: does_not_follow
        explanation: >-
          A lower rate on three times the output can be a larger number. Two per cent of 3,000 is more
          than 3% of 1,000.
      - id: interpretation-04-3
        statement: >-
          The workers at Swindon are better trained than the workers at Telford.
        answer: does_not_follow
        explanation: >-
          Training is one possible explanation among many, such as newer machines or better materials.
          The passage does not choose between them.
  - id: interpretation-05
    text: >-
      Whenever the river at Aldersey has risen above four metres, the town's lower car park has flooded.
      Last year the river rose above four metres on three occasions, causing one flood each time. The
      car park flooded five times in all that year.
    items:
      - id: interpretation-05-1
        statement: >-
          Flooding in the car park has become more frequent in recent years.
        answer: does_not_follow
        explanation: >-
          A trend needs figures from more than one year, and only last year's are given.
      - id: interpretation-05-2
        statement: >-
          Blocked drains were responsible for two of last year's floods in the car park.
        answer: does_not_follow
        explanation: >-
          Two floods are unexplained, but the passage gives no evidence for any particular cause.
      - id: interpretation-05-3
        statement: >-
          The car park can flood without the river rising above four metres.
        answer: follows
        explanation: >-
          The three high-water occasions account for three of the five floods. The others happened without
          the river passing that level.
  - id: interpretation-06
    text: >-
      At Quillon Software, the median salary is £42,000 and the mean salary is £58,000. The company has
      201 employees, all of whom work full time. No employee earns less than £28,000.
    items:
      - id: interpretation-06-1
        statement: >-
          More than half of the employees earn less than the mean salary.
        answer: follows
        explanation: >-
          At least 101 of the 201 employees earn the median of £42,000 or less, which is well below the
          mean.
      - id: interpretation-06-2
        statement: >-
          The company's total salary bill is more than £11 million.
        answer: follows
        explanation: >-
          The total is the mean multiplied by the headcount: £58,000 × 201 is about £11.7 million.
      - id: interpretation-06-3
        statement: >-
          At least one of the employees earns more than £150,000.
        answer: does_not_follow
        explanation: >-
          The mean is pulled up by higher earners, but none need earn that much. A hundred people on about
          £75,000 could produce it.
  - id: interpretation-07
    text: >-
      Last year, 600 people applied to Norcott Group through its careers website and 30 of them were hired.
      Another 50 applied through a referral from an employee, and 10 of them were hired. There was no
      other way to apply, and nobody used both routes.
    items:
      - id: interpretation-07-1
        statement: >-
          The success rate of referred applicants was four times that of website applicants.
        answer: follows
        explanation: >-
          Ten out of 50 is 20%, and 30 out of 600 is 5%. The first rate is four times the second.
      - id: interpretation-07-2
        statement: >-
          Norcott's recruiters apply lower standards to applicants who have been referred.
        answer: does_not_follow
        explanation: >-
          A higher success rate does not show lower standards. Employees may simply refer people who are
          well suited to the job.
      - id: interpretation-07-3
        statement: >-
          Most of the people whom Norcott hired last year had not applied through a referral.
        answer: follows
        explanation: >-
          Thirty of the 40 recruits came through the website. The route with the lower success rate still
          supplied most of them.
  - id: interpretation-08
    text: >-
      The annual rate of food price inflation in Veldania was 9% in 2022, 6% in 2023 and 2% in 2024. Average
      wages in the country rose by 4% in each of those three years.
    items:
      - id: interpretation-08-1
        statement: >-
          Food in Veldania was cheaper at the end of 2024 than at the end of 2022.
        answer: does_not_follow
        explanation: >-
          Falling inflation means that prices rose more slowly. They still went up in both 2023 and 2024.
      - id: interpretation-08-2
        statement: >-
          Over the three years as a whole, food prices rose faster than average wages.
        answer: follows
        explanation: >-
          Food prices rose by about 18% in total and wages by about 12%. Wages gained ground only in the
          final year.
      - id: interpretation-08-3
        statement: >-
          Average wages grew faster than food prices in just one of the three years.
        answer: follows
        explanation: >-
          Wage growth of 4% was below 9% and 6%, and above only the 2% of 2024.
  - id: interpretation-09
    text: >-
      Ridgeway Insurance tested a fraud detection tool on 1,000 past claims, 50 of which were known to
      be fraudulent and the rest genuine. The tool flagged 45 of the fraudulent claims. It also flagged
      95 of the genuine claims.
    items:
      - id: interpretation-09-1
        statement: >-
          In the test, a fraudulent claim was more likely to be flagged than a genuine one.
        answer: follows
        explanation: >-
          The tool flagged 90% of the fraudulent claims (45 of 50) and 10% of the genuine ones (95 of
          950).
      - id: interpretation-09-2
        statement: >-
          The tool is better at detecting fraud than the company's claims handlers.
        answer: does_not_follow
        explanation: >-
          The passage gives no results for claims handlers, so there is nothing to compare the tool with.
      - id: interpretation-09-3
        statement: >-
          Most of the claims that the tool flagged in the test were genuine.
        answer: follows
        explanation: >-
          It flagged 140 claims, of which 95 were genuine. When fraud is rare, false alarms can outnumber
          correct ones.
  - id: interpretation-10
    text: >-
      A business magazine interviewed the founders of the 40 fastest-growing companies in the region.
      Thirty-two of the companies had changed their main product at least once in their first two years.
      The magazine did not contact any companies that had grown slowly or closed.
    items:
      - id: interpretation-10-1
        statement: >-
          It is possible to become one of the region's fastest-growing companies without an early change
          of main product.
        answer: follows
        explanation: >-
          Eight of the 40 made no such change in their first two years. A single example is enough to
          show that something is possible.
      - id: interpretation-10-2
        statement: >-
          Companies that change their main product early are more likely to grow quickly.
        answer: does_not_follow
        explanation: >-
          Only successes were studied. Slow-growing and failed companies may have changed product just
          as often.
      - id: interpretation-10-3
        statement: >-
          Most of the 40 companies abandoned their first product because it sold badly.
        answer: does_not_follow
        explanation: >-
          We know that 32 changed their main product, but not why. They may have found something that
          sold even better.
