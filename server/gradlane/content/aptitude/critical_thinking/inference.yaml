topic: inference
label: Inference
instructions: >-
  Treat the passage as true and judge the inference drawn from it. Choose True if the facts prove it,
  and False if the facts contradict it. Choose Probably true or Probably false if the facts and common
  knowledge point one way without settling it. Choose Insufficient data if nothing points either way.
options:
  - id: 'true'
    label: 'True'
  - id: probably_true
    label: Probably true
  - id: insufficient_data
    label: Insufficient data
  - id: probably_false
    label: Probably false
  - id: 'false'
    label: 'False'
passages:
  - id: inference-01
    text: >-
      Harwick Logistics offered an optional Saturday course in data analysis to its 400 office staff.
      Attendance was unpaid and did not count towards appraisals or promotion. All 60 places were booked
      within an hour, and 45 more employees joined a waiting list. Everyone who had booked a place attended.
    items:
      - id: inference-01-1
        statement: >-
          Those who attended had worked at Harwick for longer, on average, than those on the waiting list.
        answer: insufficient_data
        explanation: >-
          Nothing is said about length of service, and booking quickly does not point to being either
          a newer or a longer-serving employee.
      - id: inference-01-2
        statement: >-
          Most of those who attended expected to find the course useful or interesting.
        answer: probably_true
        explanation: >-
          Their motives are not stated, so this is not certain. However, people who rush to give up a
          Saturday with no pay or credit usually expect to gain something from the subject.
      - id: inference-01-3
        statement: >-
          More than a quarter of the office staff either booked a place or joined the waiting list.
        answer: 'true'
        explanation: >-
          The 60 bookings and 45 further names make 105 people, and a quarter of 400 is 100. Arithmetic
          on the stated facts settles it.
  - id: inference-02
    text: >-
      Last year, Elmsworth Council replaced all 8,000 of its street lights with LED lamps. The electricity
      used for street lighting fell by 55%, although the lights were on for the same hours. The council
      has since voted unanimously to fit the same lamps in its car parks, and has hired the same contractor
      after reviewing its work.
    items:
      - id: inference-02-1
        statement: >-
          The council's review judged the contractor's work on the street lights to be poor.
        answer: probably_false
        explanation: >-
          The review's findings are not given, so this is not impossible. But an organisation is unlikely
          to rehire a contractor whose work it has just judged to be poor.
      - id: inference-02-2
        statement: >-
          The council's car parks contain more than 300 lamps in total.
        answer: insufficient_data
        explanation: >-
          The passage gives neither the number nor the size of the car parks. The count of street lights
          is no guide to this figure.
      - id: inference-02-3
        statement: >-
          The street lights now use more than half as much electricity as they did before.
        answer: 'false'
        explanation: >-
          A fall of 55% leaves 45% of the earlier use, which is less than half. The statement contradicts
          the figures.
  - id: inference-03
    text: >-
      Tessaly Bank interviewed 240 applicants for its graduate scheme and made offers to 80 of them. Offers
      went only to applicants who had passed a numerical test. Of those who received an offer, 72 accepted.
      The other eight declined, and each gave a higher salary elsewhere as the reason.
    items:
      - id: inference-03-1
        statement: >-
          Fewer than a quarter of the applicants interviewed went on to accept an offer.
        answer: 'false'
        explanation: >-
          A quarter of 240 is 60, and 72 accepted. That is 30% of those interviewed, so the statement
          contradicts the facts.
      - id: inference-03-2
        statement: >-
          No applicant who accepted an offer had been excused from the numerical test.
        answer: 'true'
        explanation: >-
          Offers went only to applicants who had passed the test, so all 72 who accepted must have taken
          and passed it.
      - id: inference-03-3
        statement: >-
          More applicants would have accepted if Tessaly had outbid the other employers.
        answer: probably_true
        explanation: >-
          All eight who declined gave salary as the reason, so better pay would very likely have won some
          over. We cannot be certain what they would have done.
  - id: inference-04
    text: >-
      The Corran Street café stayed open until 9 pm for a three-month trial, instead of closing at 5 pm.
      On a typical evening it served four customers after 5 pm, compared with about 200 earlier in the
      day. Two paid employees worked each evening. When the trial ended, the owner went back to closing
      at 5 pm.
    items:
      - id: inference-04-1
        statement: >-
          The evening hours made a profit for the café during the trial.
        answer: probably_false
        explanation: >-
          No takings or costs are given, so it is not certain. But four customers are very unlikely to
          cover eight hours of wages, and the owner ended the late opening.
      - id: inference-04-2
        statement: >-
          On a typical day of the trial, under 5% of customers were served after 5 pm.
        answer: 'true'
        explanation: >-
          Four out of about 204 customers is roughly 2%. The stated figures put this beyond doubt.
      - id: inference-04-3
        statement: >-
          More of the evening customers ordered tea than ordered coffee.
        answer: insufficient_data
        explanation: >-
          The passage counts customers but says nothing about their orders, so there is no basis for leaning
          either way.
  - id: inference-05
    text: >-
      Researchers randomly divided 2,000 of an online shop's customers into two equal groups. One saw
      delivery charges on each product page; the other saw them only at the checkout. In the first group,
      310 people completed a purchase, against 190 in the second. A repeat with new customers a month
      later gave almost the same result.
    items:
      - id: inference-05-1
        statement: >-
          Buyers in the first group were more likely to pay by credit card than buyers in the second.
        answer: insufficient_data
        explanation: >-
          The study reports only whether people completed a purchase. Nothing links the display of charges
          to how they paid.
      - id: inference-05-2
        statement: >-
          In the first study, most of those who saw charges on the product page completed a purchase.
        answer: 'false'
        explanation: >-
          That group had 1,000 people and 310 bought something. At 31% they did better than the other
          group, but they were not a majority.
      - id: inference-05-3
        statement: >-
          If the study were run a third time, the group shown charges early would again make more purchases.
        answer: probably_true
        explanation: >-
          A large gap in two randomised trials is good evidence that the effect will recur. A future result
          can never be certain, so this stops short of True.
  - id: inference-06
    text: >-
      The only road bridge to Skerrow Island was closed to all traffic throughout March. The island has
      3,000 residents, of whom 900 normally drive to jobs on the mainland. A passenger ferry, the only
      other way to cross, carried six times as many people that March as in the previous March. Its fares
      were unchanged.
    items:
      - id: inference-06-1
        statement: >-
          Seven in ten of the island's residents do not normally drive to a job on the mainland.
        answer: 'true'
        explanation: >-
          If 900 of 3,000 residents drive to mainland jobs, the other 2,100 do not. That is exactly 70%.
      - id: inference-06-2
        statement: >-
          The rise in ferry passengers had nothing to do with the closure of the bridge.
        answer: probably_false
        explanation: >-
          The passage does not state the cause, so coincidence is just possible. A sixfold rise in the
          very month that the only alternative closed makes it highly unlikely.
      - id: inference-06-3
        statement: >-
          A small number of commuters drove to the mainland over the bridge during March.
        answer: 'false'
        explanation: >-
          The bridge was closed to all traffic throughout the month, so the statement directly contradicts
          the passage.
  - id: inference-07
    text: >-
      Every trainee at Oakden & Pryce spends six months in each of four departments, one of which must
      be Litigation. For each of the past ten years, the firm has offered permanent jobs to at least 90%
      of its trainees. This year 20 trainees will finish, and the firm reports that its workload and profits
      are at record levels.
    items:
      - id: inference-07-1
        statement: >-
          A trainee who completes the programme spends 18 months in departments other than Litigation.
        answer: 'true'
        explanation: >-
          There are four departments at six months each and one is Litigation. The other three add up
          to 18 months.
      - id: inference-07-2
        statement: >-
          Fewer than half of this year's 20 trainees will be offered a permanent job.
        answer: probably_false
        explanation: >-
          This year's offers have not been made, so it cannot be ruled out. Ten years at 90% or more,
          together with record workload, make it very unlikely.
      - id: inference-07-3
        statement: >-
          This year's trainees are older, on average, than last year's were when they finished.
        answer: insufficient_data
        explanation: >-
          The passage says nothing about the age of either group, and nothing else in it points either
          way.
  - id: inference-08
    text: >-
      Brindle Foods recalled one batch of its soup after finding that the labels did not list celery,
      which the soup contained. The batch comprised 12,000 tins, all of which had been sold to shoppers
      over the previous five months. The recall was announced only on the company's website. After two
      weeks, 150 tins had been returned.
    items:
      - id: inference-08-1
        statement: >-
          Most people who bought the soup had not seen the recall notice after two weeks.
        answer: probably_true
        explanation: >-
          Awareness was not measured, so this is not proved. With a notice on just one website and so
          few tins returned, it is highly likely.
      - id: inference-08-2
        statement: >-
          More than 2% of the tins in the batch had been returned after two weeks.
        answer: 'false'
        explanation: >-
          Two per cent of 12,000 is 240 tins. Only 150 were returned, which is 1.25%.
      - id: inference-08-3
        statement: >-
          Hardly any of the soup had been eaten by the time that the recall was announced.
        answer: probably_false
        explanation: >-
          The passage does not say what became of the tins, so this is not contradicted. But it is very
          unlikely that almost all of 12,000 tins, bought over five months, were still unopened.
  - id: inference-09
    text: >-
      Marlbeck University's library began opening all night during the summer examinations. Entry records
      show that between 280 and 350 students were inside at 2 am on each night of that period. The library
      has 500 seats. In a survey afterwards, 92% of the night-time users asked for the arrangement to
      be repeated.
    items:
      - id: inference-09-1
        statement: >-
          On at least one night of the examinations, there were more students than seats at 2 am.
        answer: 'false'
        explanation: >-
          The highest count at 2 am was 350 and there are 500 seats, so the records rule this out.
      - id: inference-09-2
        statement: >-
          Science students outnumbered humanities students among the night-time users.
        answer: insufficient_data
        explanation: >-
          Neither the entry records nor the survey is broken down by subject, and we do not know the university's
          mix of courses.
      - id: inference-09-3
        statement: >-
          If the arrangement is repeated next summer, over 100 students will be inside at 2 am on a typical
          night.
        answer: probably_true
        explanation: >-
          Steady use at well above that level and strong support make this very likely. It is still a
          prediction, which the passage cannot establish as fact.
  - id: inference-10
    text: >-
      Fenwold Rail cut all off-peak fares on its coastal line by 20% in January, leaving peak fares unchanged.
      Over the next year, off-peak journeys on the line rose by 40%, while peak journeys stayed level.
      On the company's other lines, where no fares changed, off-peak journeys rose by 1%. The coastal
      line's timetable and trains were not altered.
    items:
      - id: inference-10-1
        statement: >-
          Restoring the old fares would reduce off-peak journeys on the coastal line.
        answer: probably_true
        explanation: >-
          It has not been tried, so this is not certain. The strong response of this line's passengers to
          the fare cut makes it likely.
      - id: inference-10-2
        statement: >-
          Off-peak journeys on the coastal line would have risen just as much without the fare cut.
        answer: probably_false
        explanation: >-
          We cannot observe what would have happened, and a local cause is possible. But the other lines
          grew by only 1% and the service was unchanged, so the fare cut very likely mattered.
      - id: inference-10-3
        statement: >-
          The total number of journeys on the coastal line rose by less than 40% over the year.
        answer: 'true'
        explanation: >-
          Only off-peak journeys rose by 40%, while peak journeys stayed level. Combining the two must
          give a rise of less than 40%.
