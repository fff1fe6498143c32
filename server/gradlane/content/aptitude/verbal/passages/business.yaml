- id: verbal-01
  title: Own-brand goods
  text: >-
    Supermarket chain Halberd has expanded its own-brand range from 2,000 to 3,500 products in five years.
    Own-brand goods now generate 45% of its sales revenue, but more than half of its profit. The company
    owns no factories: every own-brand product is made under contract, in some cases by the same manufacturers
    that supply its branded goods. Halberd's directors attribute the range's growth to pressure on household
    budgets, although some analysts believe that improved packaging has mattered more. The expansion has
    not been free of friction. Because shelf space has stayed the same, the chain has withdrawn about
    900 branded products to make room, and two large suppliers have responded by ending their promotional
    discounts. Halberd says that it has no plans to extend the range to baby food, which it currently
    sells only under other companies' brands.
  items:
    - id: verbal-01-1
      topic: fact_and_opinion
      statement: >-
        Pressure on household budgets is the main reason for the range's growth.
      answer: cannot_say
      explanation: >-
        This is the directors' view, and some analysts disagree. The passage reports both opinions without
        confirming either.
    - id: verbal-01-2
      topic: quantities
      statement: >-
        Halberd's own-brand range has grown by more than half in five years.
      answer: 'true'
      explanation: >-
        The range grew by 1,500 products from a base of 2,000, which is an increase of 75%.
    - id: verbal-01-3
      topic: cause_and_effect
      statement: >-
        The growth of the own-brand range has led to some branded goods being removed.
      answer: 'true'
      explanation: >-
        The passage gives the cause directly: about 900 branded products were withdrawn to make room.
    - id: verbal-01-4
      topic: detail
      statement: >-
        Halberd makes some of its own-brand products in its own factories.
      answer: 'false'
      explanation: >-
        The passage says that the company owns no factories and that every own-brand product is made under
        contract.
- id: verbal-02
  title: Franchising
  text: >-
    Copperpot Coffee has 180 shops, of which 120 are run by franchisees and the remainder by the company
    itself. A franchisee pays an initial fee and then a royalty of 6% of sales, whether or not the shop
    makes a profit. In return, Copperpot provides training and national advertising. Franchisees must
    buy all of their coffee beans from the company, but may obtain food from any supplier that has passed
    its hygiene audit. Last year, average sales per shop were higher in franchised shops than in company-run
    ones. The chief executive says that this shows the motivating power of ownership. The franchisees'
    association, however, points out that the company keeps many small station kiosks for itself. Agreements
    last ten years and can be renewed only if the shop has been refurbished within the previous three.
  items:
    - id: verbal-02-1
      topic: quantities
      statement: >-
        Copperpot has twice as many franchised shops as company-run shops.
      answer: 'true'
      explanation: >-
        Franchisees run 120 of the 180 shops, which leaves 60 for the company.
    - id: verbal-02-2
      topic: scope
      statement: >-
        A franchisee whose shop makes a loss is excused from paying the royalty.
      answer: 'false'
      explanation: >-
        The royalty is a share of sales and is due whether or not the shop makes a profit.
    - id: verbal-02-3
      topic: cause_and_effect
      statement: >-
        Franchised shops sell more because their owners are more highly motivated.
      answer: cannot_say
      explanation: >-
        The chief executive thinks so, but the association suggests that shop size may explain the gap.
        The cause is not established.
    - id: verbal-02-4
      topic: detail
      statement: >-
        Most franchisees buy their food from more than one supplier.
      answer: cannot_say
      explanation: >-
        They are allowed to use any audited supplier, but the passage does not say what they actually
        do.
- id: verbal-03
  title: A delayed merger
  text: >-
    The proposed merger of Ardent Ferries and Westmark Lines would create the largest operator on the
    Morran Strait, carrying the 58% of its ferry passengers that the two now share. The competition regulator
    has said that it will approve the deal only if the combined company sells one of its three berths
    at Port Ellery. Ardent, which carries more passengers on the strait than Westmark, argues that the
    merger would lower fares by removing duplicated costs. Freight customers have opposed it, fearing
    fewer night sailings. The deal was originally due to be completed in March, but the regulator's inquiry
    has delayed it until at least September. Shareholders of both companies have already voted in favour.
    Neither company has made a profit since a road tunnel opened under the strait four years ago, although
    both had been profitable in the year before it opened.
  items:
    - id: verbal-03-1
      topic: fact_and_opinion
      statement: >-
        Passengers will pay lower fares if the merger goes ahead.
      answer: cannot_say
      explanation: >-
        Lower fares are what Ardent argues will happen. A prediction by an interested party is not an
        established fact.
    - id: verbal-03-2
      topic: scope
      statement: >-
        The regulator is willing to approve a deal in which all three berths are kept.
      answer: 'false'
      explanation: >-
        Approval will be given only if one of the three berths is sold, so keeping all of them rules it
        out.
    - id: verbal-03-3
      topic: quantities
      statement: >-
        Westmark carries less than 30% of the ferry passengers on the strait.
      answer: 'true'
      explanation: >-
        The two companies carry 58% between them and Ardent carries more, so Westmark's share must be
        below 29%.
    - id: verbal-03-4
      topic: cause_and_effect
      statement: >-
        The deal has been held up by the need to wait for a shareholder vote.
      answer: 'false'
      explanation: >-
        Both sets of shareholders have already voted. The passage says that the regulator's inquiry caused
        the delay.
- id: verbal-04
  title: Subscription pricing
  text: >-
    Three years ago, the design software company Inkwell stopped selling permanent licences and began
    charging a monthly subscription. Existing licence holders could continue to use the version that they
    owned, but would receive no further updates. Revenue fell by a fifth in the first year, because small
    monthly payments replaced large one-off purchases, yet by the third year it had passed its previous
    peak. The finance director regards predictability as the greatest benefit of the change, ahead of
    any increase in income. Not all customers have been persuaded: about 30% of licence holders have never
    subscribed, and an online petition calling for the old model to return has gathered 40,000 signatures.
    Students pay half of the standard subscription, while registered charities pay nothing. Inkwell does
    not publish the number of subscribers who cancel each month.
  items:
    - id: verbal-04-1
      topic: fact_and_opinion
      statement: >-
        The finance director sees higher income as the chief advantage of subscriptions.
      answer: 'false'
      explanation: >-
        The finance director puts predictability first, ahead of any increase in income.
    - id: verbal-04-2
      topic: inference
      statement: >-
        Most of the people who signed the petition hold a permanent licence.
      answer: cannot_say
      explanation: >-
        The passage gives the number of signatures but says nothing about who signed.
    - id: verbal-04-3
      topic: cause_and_effect
      statement: >-
        The first year's fall in revenue resulted from the change in how customers paid.
      answer: 'true'
      explanation: >-
        The passage says that revenue fell because small monthly payments replaced large one-off purchases.
    - id: verbal-04-4
      topic: inference
      statement: >-
        Most licence holders have taken out a subscription at some point.
      answer: 'true'
      explanation: >-
        If about 30% have never subscribed, about 70% have done so, whether or not they have since cancelled.
- id: verbal-05
  title: Returned goods
  text: >-
    Online clothing retailer Marlowe & Finch receives back about one in three of the items that it sells.
    Each return costs it an average of £7 to process, and a tenth of returned items cannot be resold.
    Last spring the company introduced a £2 charge for returns made by post. Returns to its 14 shops remain
    free, as do all returns of faulty goods, however they are made. In the following six months, postal
    returns fell by 18%. During the same period, the company added a sizing tool to its website, and it
    has not been able to separate the effects of the two changes. Customers most often give poor fit as
    their reason for returning an item. The head of retail believes that free returns in shops pay for
    themselves, since visitors often buy something else.
  items:
    - id: verbal-05-1
      topic: scope
      statement: >-
        A customer who returns a faulty coat by post has to pay the £2 charge.
      answer: 'false'
      explanation: >-
        Returns of faulty goods are free however they are made, so the exception overrides the postal
        charge.
    - id: verbal-05-2
      topic: detail
      statement: >-
        The great majority of returned items are fit to be sold again.
      answer: 'true'
      explanation: >-
        Only a tenth of returned items cannot be resold, which leaves nine tenths that can.
    - id: verbal-05-3
      topic: quantities
      statement: >-
        More than half of all returns are put down to poor fit by the customer.
      answer: cannot_say
      explanation: >-
        Poor fit is the most frequent reason, but the most frequent of many reasons may or may not be
        a majority.
    - id: verbal-05-4
      topic: cause_and_effect
      statement: >-
        The sizing tool did more than the charge to reduce postal returns.
      answer: cannot_say
      explanation: >-
        Both changes came in the same period and the company could not separate their effects.
- id: verbal-06
  title: Employee ownership
  text: >-
    When the founder of Thackray Engineering retired in 2018, she sold 70% of the company's shares to
    a trust that holds them on behalf of the employees. Her family kept the rest, and neither holding
    has changed since. She had rejected a higher offer from an overseas competitor because she feared
    that it would close the factory. The trust is paying for its shares out of the company's profits over
    ten years. Employees do not own shares individually, but all those with at least a year's service
    receive an equal annual bonus, regardless of salary or seniority. Since the sale, staff turnover has
    fallen from 14% to 8% a year. Critics of such trusts contend that they make it harder to raise money
    for expansion. Thackray has opened no new sites since 2018, although it has doubled its exports.
  items:
    - id: verbal-06-1
      topic: scope
      statement: >-
        After the first year, the annual bonus grows with an employee's seniority.
      answer: 'false'
      explanation: >-
        Everyone with at least a year's service receives an equal bonus, regardless of salary or seniority.
    - id: verbal-06-2
      topic: detail
      statement: >-
        The founder sold her shares to the bidder that offered the most.
      answer: 'false'
      explanation: >-
        She rejected a higher offer from an overseas competitor and sold to the trust instead.
    - id: verbal-06-3
      topic: cause_and_effect
      statement: >-
        Difficulty in raising money has stopped Thackray from opening new sites.
      answer: cannot_say
      explanation: >-
        Critics make a general claim about trusts, and Thackray has opened no sites, but the passage does
        not connect the two.
    - id: verbal-06-4
      topic: fact_and_opinion
      statement: >-
        The overseas competitor intended to close the factory.
      answer: cannot_say
      explanation: >-
        The founder feared that it would. The passage tells us about her belief, not about the competitor's
        plans.
