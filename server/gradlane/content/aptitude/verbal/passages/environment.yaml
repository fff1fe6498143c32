- id: verbal-19
  title: Returning beavers
  text: >-
    Beavers were released into an enclosed stretch of the River Tarn in 2017, some four centuries after
    they had disappeared from the area. The original four animals have since become a population of 19
    and have built 13 dams. By holding back water, the dams have reduced peak flows in the village downstream
    by about 30%. The number of amphibian species recorded on the site has also risen. Not everyone is
    pleased. Two hectares of neighbouring farmland are now permanently waterlogged, and an angling club
    fears that the dams may prevent trout from reaching their spawning grounds. A study of fish movements
    is under way but has produced no results. Landowners can claim compensation for damage, provided that
    they report it within 28 days; later claims are refused. The project's licence expires in 2030, when
    ministers will decide whether the fences can be removed.
  items:
    - id: verbal-19-1
      topic: quantities
      statement: >-
        The beaver population has more than quadrupled since the release.
      answer: 'true'
      explanation: >-
        Four times the original four animals is 16, and there are now 19.
    - id: verbal-19-2
      topic: scope
      statement: >-
        A landowner who first reports damage after two months can still be compensated under the scheme.
      answer: 'false'
      explanation: >-
        Damage must be reported within 28 days, and later claims are refused.
    - id: verbal-19-3
      topic: fact_and_opinion
      statement: >-
        The dams are stopping trout from reaching their spawning grounds.
      answer: cannot_say
      explanation: >-
        The angling club fears this, but the study of fish movements has produced no results.
    - id: verbal-19-4
      topic: cause_and_effect
      statement: >-
        The beavers' activity has lowered the river's highest flows in the village.
      answer: 'true'
      explanation: >-
        The passage states that the dams have reduced peak flows there by about 30%.
- id: verbal-20
  title: Heat networks
  text: >-
    The Eastbrook heat network pipes hot water from a waste incinerator to 4,200 homes, none of which
    has its own boiler. The incinerator supplies 80% of the network's heat over a year. The rest comes
    from gas boilers at a central plant, which run only in very cold weather or when the incinerator is
    shut for maintenance. Residents pay less on average than those in similar homes with individual boilers,
    but they cannot change supplier. Campaigners argue that the network discourages recycling, because
    the council is contractually obliged to deliver a minimum quantity of waste each year. The council
    rejects this, noting that its recycling rate has risen since the network opened. An extension to a
    further 1,500 homes has been approved. It will take its heat from a disused, flooded coal mine, as
    the incinerator has no spare capacity.
  items:
    - id: verbal-20-1
      topic: quantities
      statement: >-
        Over a year, the incinerator provides four times as much of the network's heat as gas does.
      answer: 'true'
      explanation: >-
        The incinerator provides 80% and gas the remaining 20%, a ratio of four to one.
    - id: verbal-20-2
      topic: inference
      statement: >-
        The central gas boilers run on mild days when the incinerator is working normally.
      answer: 'false'
      explanation: >-
        They run only in very cold weather or during maintenance, and neither condition is met on such
        a day.
    - id: verbal-20-3
      topic: cause_and_effect
      statement: >-
        The recycling rate would have risen faster if the network had not been built.
      answer: cannot_say
      explanation: >-
        Campaigners and the council disagree, and the passage gives no evidence of what would otherwise
        have happened.
    - id: verbal-20-4
      topic: detail
      statement: >-
        Households on the network are unable to switch to a different heat supplier.
      answer: 'true'
      explanation: >-
        The passage says that residents pay less on average but cannot change supplier.
- id: verbal-21
  title: Bottle deposits
  text: >-
    Norland introduced a deposit on drinks containers two years ago. Shoppers pay an extra 20 pence for
    each plastic bottle or metal can, and recover it by returning the empty container. Glass is excluded,
    as are milk containers of any material. All shops that sell drinks must accept returns unless their
    floor area is below 100 square metres, in which case they may choose whether to do so. The proportion
    of plastic bottles that are recycled has risen from 55% to 86%. Deposits that are never reclaimed
    are used to help pay for the scheme. Local councils have lost income as a direct result, because they
    used to sell the cans that they collected from households. Sales of drinks in glass bottles have grown
    by 9% since the scheme began, which environmental groups blame on the decision to exclude them.
  items:
    - id: verbal-21-1
      topic: inference
      statement: >-
        Most shops with a floor area below 100 square metres refuse to take returns.
      answer: cannot_say
      explanation: >-
        Small shops may choose, but the passage does not say what they have chosen.
    - id: verbal-21-2
      topic: cause_and_effect
      statement: >-
        Councils are earning more from household cans because of the scheme.
      answer: 'false'
      explanation: >-
        Councils have lost income as a direct result of the scheme, because they used to sell those cans.
    - id: verbal-21-3
      topic: scope
      statement: >-
        A shopper pays the deposit when buying milk in a plastic bottle.
      answer: 'false'
      explanation: >-
        Milk containers of any material are excluded from the scheme.
    - id: verbal-21-4
      topic: fact_and_opinion
      statement: >-
        Environmental groups see a link between the scheme's rules and the growth in sales of drinks in
        glass.
      answer: 'true'
      explanation: >-
        They blame the 9% growth on the exclusion of glass. The statement reports their view, whether
        or not that view is right.
- id: verbal-22
  title: Restoring peatland
  text: >-
    Healthy peat bogs store carbon because waterlogged plants decay very slowly. When a bog is drained,
    air enters the peat and the carbon is released. Much of Blackstane Moor was drained in the 1950s to
    improve grazing for sheep. Since 2015, a conservation trust has blocked the ditches on 600 of the
    moor's 2,000 hectares. Water levels in these areas recovered within two years, although the mosses
    that form new peat have returned to only half of the restored land. The work has been funded partly
    by a government grant and partly by a water company, which hopes to spend less on removing peat stains
    from drinking water. Rewetted bogs emit more methane than drained ones, but the trust's scientists
    calculate that the overall effect on the climate is beneficial. Sheep still graze the whole moor in
    summer, in reduced numbers.
  items:
    - id: verbal-22-1
      topic: fact_and_opinion
      statement: >-
        The trust's scientists think that methane cancels out the climate benefit of rewetting.
      answer: 'false'
      explanation: >-
        They calculate that the overall effect is beneficial despite the extra methane.
    - id: verbal-22-2
      topic: detail
      statement: >-
        Sheep are kept off the restored parts of the moor throughout the year.
      answer: 'false'
      explanation: >-
        Sheep still graze the whole moor in summer, which includes the restored parts.
    - id: verbal-22-3
      topic: inference
      statement: >-
        The water company's treatment costs have fallen since the ditches were blocked.
      answer: cannot_say
      explanation: >-
        The company hopes to spend less, but the passage does not report whether it has.
    - id: verbal-22-4
      topic: quantities
      statement: >-
        Peat-forming mosses have returned to about 300 hectares of the restored land.
      answer: 'true'
      explanation: >-
        They have returned to half of the restored land, and 600 hectares have been restored.
- id: verbal-23
  title: Offshore wind
  text: >-
    The Sarn Bank wind farm, 40 miles off the coast, has 90 turbines and began generating electricity
    in 2021. Each turbine has twice the capacity of those at the older Gull Sands farm, which has 150.
    Winds are steadier far from shore, but repairs are harder: technicians cannot board a turbine when
    waves are higher than two metres, and such conditions are most common in winter. The operator therefore
    schedules all routine maintenance for the summer. Under a 15-year contract, it receives a fixed price
    for its electricity. When the market price is lower, the government makes up the difference; when
    it is higher, the operator pays the excess to the government. Trawling is banned between the turbines,
    although fishing with pots is allowed. Local crews report larger lobster catches since the farm opened,
    and some biologists think that the foundations act as reefs.
  items:
    - id: verbal-23-1
      topic: quantities
      statement: >-
        Sarn Bank has a greater total capacity than Gull Sands.
      answer: 'true'
      explanation: >-
        Ninety turbines of twice the capacity equal 180 of the older ones, and Gull Sands has only 150.
    - id: verbal-23-2
      topic: cause_and_effect
      statement: >-
        Sea conditions influence the time of year at which routine maintenance is done.
      answer: 'true'
      explanation: >-
        High waves prevent boarding and are most common in winter. The word "therefore" links this to
        the summer schedule.
    - id: verbal-23-3
      topic: inference
      statement: >-
        During the contract, a rise in the market price increases what the operator keeps for each unit
        of electricity.
      answer: 'false'
      explanation: >-
        The operator receives a fixed price and hands any excess to the government.
    - id: verbal-23-4
      topic: detail
      statement: >-
        Gull Sands is closer to the coast than Sarn Bank is.
      answer: cannot_say
      explanation: >-
        We are told that Gull Sands is older, but not where it is.
- id: verbal-24
  title: Urban trees
  text: >-
    A survey of Wexcombe found that tree canopy covers 16% of the city, ranging from 5% in the most densely
    built ward to 34% in the leafiest. During last July's heatwave, streets with mature trees were on
    average three degrees cooler than those without. The council has pledged to plant 20,000 trees by
    2032, giving priority to wards where cover is below 10%. Young trees are vulnerable, however: a quarter
    of those planted in streets die within three years, usually from lack of water, compared with a tenth
    of those planted in parks. To limit the damage that any single disease could do, no species may make
    up more than 15% of the new planting. Some residents have objected that roots will damage pavements.
    Two thirds of the existing canopy is on private land, where the council can protect trees but cannot
    plant them.
  items:
    - id: verbal-24-1
      topic: inference
      statement: >-
        The council will need to plant at least seven species to fulfil its pledge within its rules.
      answer: 'true'
      explanation: >-
        With each species limited to 15%, six could supply at most 90% of the trees. A seventh is needed.
    - id: verbal-24-2
      topic: quantities
      statement: >-
        More young trees die in Wexcombe's streets than in its parks.
      answer: cannot_say
      explanation: >-
        The death rate is higher in streets, but we do not know how many trees are planted in each setting.
    - id: verbal-24-3
      topic: scope
      statement: >-
        The most densely built ward qualifies for priority in the planting programme.
      answer: 'true'
      explanation: >-
        Priority goes to wards with less than 10% cover, and that ward has 5%.
    - id: verbal-24-4
      topic: detail
      statement: >-
        Most of the city's existing tree canopy is on public land.
      answer: 'false'
      explanation: >-
        Two thirds of it is on private land.
