- id: verbal-13
  title: Seed banks
  text: >-
    The Averley Seed Bank stores seeds from 14,000 plant species, about a quarter of which are threatened
    in the wild. Seeds are dried and then kept at minus 20 degrees Celsius, conditions in which some are
    expected to survive for centuries. The method does not suit every plant. The seeds of certain trees,
    including oaks, die when dried, so the bank does not store them and instead maintains these species
    as living specimens. Every stored batch is tested once a decade by sowing a small sample. If fewer
    than 85% of the sampled seeds germinate, staff grow plants from the batch and harvest fresh seed.
    A duplicate of each batch is held at a second site 300 miles away. The bank supplies seeds free of
    charge to university researchers, while commercial plant breeders must pay a fee and share their findings.
  items:
    - id: verbal-13-1
      topic: detail
      statement: >-
        The bank sends more seeds to university researchers than to commercial breeders.
      answer: cannot_say
      explanation: >-
        The passage gives the terms for each group but not the quantities that they receive.
    - id: verbal-13-2
      topic: scope
      statement: >-
        Staff would harvest fresh seed if four fifths of a batch's sample germinated.
      answer: 'true'
      explanation: >-
        Four fifths is 80%, which is below the 85% threshold that triggers regrowing.
    - id: verbal-13-3
      topic: quantities
      statement: >-
        Seeds from more than 5,000 threatened species are stored at the bank.
      answer: 'false'
      explanation: >-
        About a quarter of 14,000 is about 3,500, well short of 5,000.
    - id: verbal-13-4
      topic: cause_and_effect
      statement: >-
        Oak seeds are left out of storage because they cannot survive the drying process.
      answer: 'true'
      explanation: >-
        The passage says that they die when dried, so the bank keeps living specimens instead.
- id: verbal-14
  title: Sleep and memory
  text: >-
    Psychologists at Denholm University asked 120 volunteers, all aged between 18 and 25, to learn 40
    pairs of words. The volunteers were then randomly divided into two groups of equal size. One group
    took a 90-minute nap, while the other watched nature documentaries for the same length of time. When
    tested that evening, the nap group recalled an average of 31 pairs and the other group 25. A week
    later both groups recalled fewer pairs, but the gap between them was unchanged. Within the nap group,
    those who had spent longest in deep sleep tended to score highest. The lead researcher suspects that
    the brain replays new information during deep sleep, but acknowledges that the study was not designed
    to test this. The team has applied for funding to repeat the experiment using physical skills rather
    than words.
  items:
    - id: verbal-14-1
      topic: detail
      statement: >-
        The volunteers decided for themselves whether to nap or to watch documentaries.
      answer: 'false'
      explanation: >-
        They were divided into the two groups at random.
    - id: verbal-14-2
      topic: scope
      statement: >-
        A nap would improve the recall of word pairs among people aged over 60.
      answer: cannot_say
      explanation: >-
        Every volunteer was between 18 and 25, so the study tells us nothing about older people.
    - id: verbal-14-3
      topic: quantities
      statement: >-
        After a week, the nap group recalled an average of six more pairs than the other group.
      answer: 'true'
      explanation: >-
        The gap that evening was 31 minus 25, or six pairs, and a week later it was unchanged.
    - id: verbal-14-4
      topic: fact_and_opinion
      statement: >-
        The lead researcher claims that the study proves the brain replays information in deep sleep.
      answer: 'false'
      explanation: >-
        The researcher only suspects this and acknowledges that the study was not designed to test it.
- id: verbal-15
  title: Self-repairing concrete
  text: >-
    Small cracks in concrete let in water, which corrodes the steel reinforcement inside. Engineers at
    Calder Materials have developed a concrete containing dormant bacteria that can seal such cracks.
    When water enters, the bacteria become active and produce limestone; without water, they remain dormant.
    In laboratory tests, the material sealed cracks up to 0.8 millimetres wide within three weeks, but
    it failed to seal any that were wider. It costs 40% more than ordinary concrete. The company claims
    that lower maintenance bills will repay this difference within 15 years, although the oldest structure
    built with the material, a canal wall, is only four years old. The product has so far been approved
    for tunnels and retaining walls. An application to use it in bridges is still being considered, and
    a decision is expected next year.
  items:
    - id: verbal-15-1
      topic: detail
      statement: >-
        In the laboratory, the material sealed some cracks that were a millimetre wide.
      answer: 'false'
      explanation: >-
        It failed to seal any crack wider than 0.8 millimetres.
    - id: verbal-15-2
      topic: fact_and_opinion
      statement: >-
        The extra cost of the material is recovered within 15 years.
      answer: cannot_say
      explanation: >-
        This is the company's claim. The oldest structure is four years old, so the passage neither confirms
        nor disproves it.
    - id: verbal-15-3
      topic: inference
      statement: >-
        The bacteria will not repair a crack that stays completely dry.
      answer: 'true'
      explanation: >-
        They produce limestone when water activates them, and without water they remain dormant.
    - id: verbal-15-4
      topic: inference
      statement: >-
        The material is too weak to be used safely in bridges.
      answer: cannot_say
      explanation: >-
        The application for bridges is still being considered. Not yet being approved is different from
        being found unsafe.
- id: verbal-16
  title: Crowded orbits
  text: >-
    The Meridian Tracking Centre monitors about 30,000 objects in orbit around the Earth, of which fewer
    than a third are working satellites. Its radar can detect only objects that are more than ten centimetres
    across. Smaller fragments are far more numerous and, because they travel at such high speeds, can
    still disable a spacecraft. When the centre calculates that the chance of a collision exceeds one
    in 10,000, it always alerts the satellite's operator, who decides whether to change course. Such manoeuvres
    use fuel and therefore shorten a satellite's working life. The number of alerts has tripled in five
    years. Debris in low orbits is eventually slowed by the atmosphere and burns up, whereas debris in
    higher orbits can remain for centuries. The centre's director favours an international charge on launches
    to pay for removing the largest objects.
  items:
    - id: verbal-16-1
      topic: quantities
      statement: >-
        The number of changes of course has tripled in five years.
      answer: cannot_say
      explanation: >-
        Alerts have tripled, but operators need not act on an alert and no figure is given for manoeuvres.
    - id: verbal-16-2
      topic: cause_and_effect
      statement: >-
        Steering to avoid a collision reduces the time for which a satellite can operate.
      answer: 'true'
      explanation: >-
        The passage says that manoeuvres use fuel and therefore shorten a satellite's working life.
    - id: verbal-16-3
      topic: inference
      statement: >-
        A satellite could be put out of action by an object that the centre's radar cannot detect.
      answer: 'true'
      explanation: >-
        The radar misses objects of ten centimetres or less, and such fragments can still disable a spacecraft.
    - id: verbal-16-4
      topic: detail
      statement: >-
        The centre makes the decision on whether a satellite at risk should change course.
      answer: 'false'
      explanation: >-
        The centre sends the alert, but it is the operator who decides.
- id: verbal-17
  title: Screening by software
  text: >-
    A trial at three hospitals compared two ways of reading chest scans. Under the standard method, each
    scan was examined by two radiologists. Under the new method, it was examined by one radiologist and
    a computer program, with a second radiologist called in only when the two disagreed. The new method
    detected slightly more tumours and cut the total time that radiologists spent reading scans by 35%.
    However, it also led to more healthy patients being recalled for further tests. The program had been
    developed using scans from a single make of machine, which all three hospitals use. Its developers
    are confident that it will perform equally well with other makes, but this has not been tested. Patients
    were told about the trial in advance and could ask for the standard method instead; about 4% of them
    did so.
  items:
    - id: verbal-17-1
      topic: cause_and_effect
      statement: >-
        Patients who asked for the standard method did so because they distrusted computers.
      answer: cannot_say
      explanation: >-
        About 4% opted out, but the passage does not give their reasons.
    - id: verbal-17-2
      topic: scope
      statement: >-
        The new method did away with second radiologists in all circumstances.
      answer: 'false'
      explanation: >-
        A second radiologist was called in whenever the first radiologist and the program disagreed.
    - id: verbal-17-3
      topic: fact_and_opinion
      statement: >-
        The program is just as accurate with scans from other makes of machine.
      answer: cannot_say
      explanation: >-
        The developers are confident of this, but it has not been tested.
    - id: verbal-17-4
      topic: cause_and_effect
      statement: >-
        The new method resulted in additional tests for some people who were not ill.
      answer: 'true'
      explanation: >-
        The passage says that it led to more healthy patients being recalled for further tests.
- id: verbal-18
  title: Dating a shipwreck
  text: >-
    Timbers from a wreck found off Carrick Point have been dated by comparing their growth rings with
    those of trees of known age. The method shows that the oaks used for the hull were felled in the winter
    of 1468 and grew near the Baltic coast. This does not reveal where the ship was built, since Baltic
    timber was widely exported at the time. Several planks used for repairs came from English trees felled
    in 1481. Among the cargo, divers found wine jars and 212 silver coins, the newest of which was minted
    in 1486. No cannon or other weapons have been recovered, although only a third of the site has been
    excavated. The project's lead archaeologist thinks that the ship sank in a storm, while a colleague
    believes that it was deliberately abandoned after running aground.
  items:
    - id: verbal-18-1
      topic: fact_and_opinion
      statement: >-
        The two archaeologists mentioned agree about how the ship was lost.
      answer: 'false'
      explanation: >-
        One thinks that it sank in a storm and the other that it was deliberately abandoned.
    - id: verbal-18-2
      topic: inference
      statement: >-
        The ship was still in use more than 15 years after the trees for its hull were felled.
      answer: 'true'
      explanation: >-
        The cargo included a coin minted in 1486, which is over 17 years after the winter of 1468.
    - id: verbal-18-3
      topic: scope
      statement: >-
        The ship was carrying no weapons on its final voyage.
      answer: cannot_say
      explanation: >-
        None has been found, but two thirds of the site has not been excavated. Absence of evidence does
        not settle the matter.
    - id: verbal-18-4
      topic: detail
      statement: >-
        The ship was built in a shipyard on the Baltic coast.
      answer: cannot_say
      explanation: >-
        The timber grew there, but the passage says that this does not reveal where the ship was built.
