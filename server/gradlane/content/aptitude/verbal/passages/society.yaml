- id: verbal-25
  title: Free museum entry
  text: >-
    The Aldous Museum abolished its £9 admission charge in 2019, after receiving a donation that will
    cover the lost income for ten years. Annual visits have since risen from 200,000 to 340,000. Surveys
    suggest that much of the increase comes from existing visitors returning more often. The proportion of
    visits made by people from low-income households has not changed. Spending in the shop and café has
    risen in total but fallen per visit. The museum still charges for temporary exhibitions, except on the
    first Sunday of each month; children are admitted to them free at all times. Its director argues that
    price was never the only barrier, and wants to spend more on work with schools. The trustees have not
    decided what to do when the donation runs out, although they have ruled out selling items from the
    collection.
  items:
    - id: verbal-25-1
      topic: fact_and_opinion
      statement: >-
        In the director's opinion, cost was the sole obstacle that kept people away.
      answer: 'false'
      explanation: >-
        The director argues the opposite: that price was never the only barrier.
    - id: verbal-25-2
      topic: detail
      statement: >-
        The admission charge will be brought back when the donation runs out.
      answer: cannot_say
      explanation: >-
        The trustees have not decided. The only option that they have ruled out is selling items.
    - id: verbal-25-3
      topic: inference
      statement: >-
        People from low-income households make more visits to the museum than they did before.
      answer: 'true'
      explanation: >-
        Their share is unchanged while total visits have risen by 70%, so their number of visits has risen
        too.
    - id: verbal-25-4
      topic: scope
      statement: >-
        An adult can see a temporary exhibition without paying on certain days.
      answer: 'true'
      explanation: >-
        The charge for temporary exhibitions does not apply on the first Sunday of each month.
- id: verbal-26
  title: Rural buses
  text: >-
    In 2022, Harland County replaced six rural bus routes with minibuses that passengers book by app or
    telephone. The vehicles follow no fixed timetable; software combines requests from people who are
    travelling in similar directions. The service reaches 45 villages, compared with 28 under the old
    routes, and carries a third more passengers. However, the subsidy per journey has risen from £6 to
    £11. Bookings must be made at least an hour ahead, and about one request in eight is refused because
    no vehicle is available. Refusals are most frequent in the early morning. Holders of an older person's
    pass travel free after 9.30 am, and pay the standard fare before then. A passengers' group says that
    the uncertainty makes the service unsuitable for commuting. The government grant that pays for most
    of the subsidy ends next March.
  items:
    - id: verbal-26-1
      topic: quantities
      statement: >-
        The subsidy for each journey has more than doubled.
      answer: 'false'
      explanation: >-
        Double £6 is £12, and the subsidy is £11.
    - id: verbal-26-2
      topic: scope
      statement: >-
        The minibuses serve every one of the 28 villages that the old routes reached.
      answer: cannot_say
      explanation: >-
        The service reaches more villages in total, but the passage does not say that the 45 include all
        of the original 28.
    - id: verbal-26-3
      topic: cause_and_effect
      statement: >-
        Early-morning refusals are caused by high demand from commuters.
      answer: cannot_say
      explanation: >-
        Refusals peak then because no vehicle is available, but we are not told who is booking or how
        many vehicles run at that hour.
    - id: verbal-26-4
      topic: inference
      statement: >-
        A passenger who gives the required notice may still be unable to travel.
      answer: 'true'
      explanation: >-
        Requests are refused when no vehicle is available, so giving enough notice does not guarantee
        a journey.
- id: verbal-27
  title: Citizens' assemblies
  text: >-
    When councillors in Redmarsh could not agree on the future of the town centre, they convened a citizens'
    assembly. Invitations went to 8,000 randomly chosen households, and 400 people volunteered. From these,
    50 were selected to match the town's population in age, sex and neighbourhood. Political views were
    not considered in the selection. Members met over five weekends, heard from 18 expert witnesses and
    were paid for their time. They made twelve recommendations, each of which needed the support of at
    least 40 members. The council, which was not bound by the results, has adopted nine and rejected the
    other three, including a proposal to close the high street to cars. Supporters say that the process
    broke a long deadlock. Opponents respond that people who volunteer for such exercises are untypical,
    and that decisions should be left to those who have been elected.
  items:
    - id: verbal-27-1
      topic: cause_and_effect
      statement: >-
        The assembly was set up as a result of disagreement among councillors.
      answer: 'true'
      explanation: >-
        The first sentence says that it was convened when councillors could not agree on the town centre.
    - id: verbal-27-2
      topic: inference
      statement: >-
        The members' political views differed from those of the town as a whole.
      answer: cannot_say
      explanation: >-
        Political views were not considered in the selection, so they may or may not have matched the
        town's.
    - id: verbal-27-3
      topic: quantities
      statement: >-
        Every recommendation was backed by at least four fifths of the assembly's members.
      answer: 'true'
      explanation: >-
        Each needed the support of at least 40 of the 50 members, which is four fifths.
    - id: verbal-27-4
      topic: scope
      statement: >-
        The council was obliged to adopt any recommendation that had enough support.
      answer: 'false'
      explanation: >-
        The council was not bound by the results, and it rejected three recommendations.
- id: verbal-28
  title: Local newspapers
  text: >-
    The Brayford Courier, founded in 1871, printed its last daily edition in 2020 and now appears in print
    only on Fridays. Its website attracts more readers than the newspaper had at its peak, yet total advertising
    revenue is a third of what it was in 2005. The decline was caused chiefly by the loss of property
    and job advertisements to specialist websites. Over the same period, the number of reporters has fallen
    from 24 to seven, and the paper no longer sends anyone to the magistrates' court. Last year it began
    charging online readers who view more than five articles a month, though obituaries remain free and
    do not count towards the limit. So far, 3,100 people have subscribed. The editor believes that 5,000
    subscribers would secure the paper's future. Turnout in Brayford's local elections has fallen by six
    percentage points since 2005.
  items:
    - id: verbal-28-1
      topic: fact_and_opinion
      statement: >-
        The paper has fewer subscribers than the number that its editor thinks would secure its future.
      answer: 'true'
      explanation: >-
        It has 3,100 subscribers, and the editor's figure is 5,000.
    - id: verbal-28-2
      topic: cause_and_effect
      statement: >-
        Reduced local reporting has contributed to the fall in election turnout.
      answer: cannot_say
      explanation: >-
        Both have happened since 2005, but the passage draws no link between them.
    - id: verbal-28-3
      topic: cause_and_effect
      statement: >-
        A shrinking audience was the main cause of the fall in advertising revenue.
      answer: 'false'
      explanation: >-
        The passage names the chief cause as the loss of property and job advertisements, and the online
        audience exceeds the print peak.
    - id: verbal-28-4
      topic: scope
      statement: >-
        Someone who reads four news articles and three obituaries online in a month need not pay.
      answer: 'true'
      explanation: >-
        Obituaries do not count towards the limit, so this reader has used only four of the five free
        articles.
- id: verbal-29
  title: Later school starts
  text: >-
    Kingsmead Academy moved the start of its day from 8.30 to 9.30 for pupils aged 14 and over, after
    governors read research suggesting that teenagers' body clocks run later than those of adults. Younger
    pupils kept the original hours. The older pupils' day also ends an hour later, so teaching time is
    unchanged. In the first year, lateness among these pupils fell by 40%, and they reported sleeping
    an average of 35 minutes longer on school nights. Examination results improved slightly, but by no
    more than at other schools in the district. The later finish has forced the school to withdraw from
    an inter-school sports league, whose matches start at four o'clock. Parents with children in both
    age groups have been the most critical of the change. The head teacher considers it a success and
    intends to keep it.
  items:
    - id: verbal-29-1
      topic: fact_and_opinion
      statement: >-
        Most parents disagree with the head teacher's opinion of the change.
      answer: cannot_say
      explanation: >-
        We know which parents have been the most critical, but not how many parents hold either view.
    - id: verbal-29-2
      topic: detail
      statement: >-
        Thirteen-year-olds at Kingsmead still begin their day at 8.30.
      answer: 'true'
      explanation: >-
        The change applies to pupils aged 14 and over, and younger pupils kept the original hours.
    - id: verbal-29-3
      topic: inference
      statement: >-
        Kingsmead's examination results improved faster than those of the district's other schools.
      answer: 'false'
      explanation: >-
        They improved by no more than results at the other schools.
    - id: verbal-29-4
      topic: detail
      statement: >-
        Older pupils now receive fewer hours of teaching than they used to.
      answer: 'false'
      explanation: >-
        Their day starts and ends an hour later, so teaching time is unchanged.
- id: verbal-30
  title: Holiday lets
  text: >-
    One home in five in the coastal town of Porthallen is now let to holidaymakers, up from one in twelve
    a decade ago. Over that period, rents for permanent residents have risen by 60%, twice the rate of
    increase in the county as a whole. From April, anyone who lets an entire property to visitors for
    more than 90 nights a year will need a licence. People who let rooms in the home where they live will
    be exempt, however many nights they offer. The council will issue no more than 500 licences, and has
    already received 740 applications. Owners' representatives warn that the limit will cost jobs, since
    tourism employs more of the town's residents than any other industry. Hotel operators support the
    scheme. Income from licence fees may be spent only on administering and enforcing the rules.
  items:
    - id: verbal-30-1
      topic: detail
      statement: >-
        More than half of the town's working residents are employed in tourism.
      answer: cannot_say
      explanation: >-
        Tourism employs more residents than any other industry, but the largest industry need not employ
        a majority.
    - id: verbal-30-2
      topic: quantities
      statement: >-
        Rents across the county as a whole have risen by 30% over the decade.
      answer: 'true'
      explanation: >-
        Porthallen's 60% rise is twice the county's, so the county's is 30%.
    - id: verbal-30-3
      topic: inference
      statement: >-
        Some of the applications already received will not result in a licence being issued.
      answer: 'true'
      explanation: >-
        There are 740 applications and no more than 500 licences will be issued.
    - id: verbal-30-4
      topic: inference
      statement: >-
        The council will be able to use the licence fees to build affordable homes.
      answer: 'false'
      explanation: >-
        The fees may be spent only on administering and enforcing the rules.
