topic: assumptions
label: Recognising assumptions
instructions: >-
  An assumption is something that the speaker takes for granted without saying it. Decide whether the
  speaker must be making the proposed assumption. If what they say would still stand without it, the assumption
  is not made, however plausible it sounds.
options:
  - id: made
    label: Assumption made
  - id: not_made
    label: Assumption not made
passages:
  - id: assumptions-01
    text: >-
      "We need to cut our printing costs, so we should set every printer to print on both sides by default."
    items:
      - id: assumptions-01-1
        statement: >-
          Printing is one of the largest costs that the office has to meet.
        answer: not_made
        explanation: >-
          A cost can be worth cutting without being among the largest. The proposal stands even if printing
          is a minor expense.
      - id: assumptions-01-2
        statement: >-
          Staff will not all switch back to single-sided printing each time.
        answer: made
        explanation: >-
          A default saves paper only if some people leave it in place. Deny this and the plan no longer
          reaches its goal.
      - id: assumptions-01-3
        statement: >-
          At least some of the current printing is done on one side only.
        answer: made
        explanation: >-
          If everything were already double-sided, the change could save nothing. The proposal depends
          on this being true.
  - id: assumptions-02
    text: >-
      "Take the 7.10 train to Leeds and you will be at the client's office in time for the 10 o'clock
      meeting."
    items:
      - id: assumptions-02-1
        statement: >-
          The client's office can be reached from the station before 10 once that train arrives.
        answer: made
        explanation: >-
          The promise covers the whole journey, so the speaker takes for granted that the last leg fits
          into the time left.
      - id: assumptions-02-2
        statement: >-
          Travelling to the meeting by train is quicker than travelling there by car.
        answer: not_made
        explanation: >-
          No comparison with driving is needed. The train could be slower than a car and still arrive
          in time.
      - id: assumptions-02-3
        statement: >-
          No later train would get you to the client's office in time for the meeting.
        answer: not_made
        explanation: >-
          The speaker says that the 7.10 will do, not that it is the last train that will. A sufficient
          option need not be the only one.
  - id: assumptions-03
    text: >-
      "Our new app is bound to attract younger savers, because it lets people open an account in under
      five minutes."
    items:
      - id: assumptions-03-1
        statement: >-
          The time taken to open an account matters to some younger savers.
        answer: made
        explanation: >-
          Speed is the only reason offered. If younger savers did not care about it, it could not support
          the prediction.
      - id: assumptions-03-2
        statement: >-
          Older savers are content to spend longer on opening an account.
        answer: not_made
        explanation: >-
          The claim is about younger savers alone. It would be unaffected if older savers valued speed
          just as much.
      - id: assumptions-03-3
        statement: >-
          Accounts opened through the app will pay a competitive rate of interest.
        answer: not_made
        explanation: >-
          That might help the app, but the speaker's reasoning rests on speed. Something that would strengthen
          a claim is not necessarily assumed by it.
  - id: assumptions-04
    text: >-
      "Since Priya managed the Bristol office so well, she will make a success of running the whole region."
    items:
      - id: assumptions-04-1
        statement: >-
          The abilities that Priya showed in Bristol will not desert her in the new job.
        answer: made
        explanation: >-
          Arguing from past to future success takes for granted that what produced the first will still
          be there for the second.
      - id: assumptions-04-2
        statement: >-
          Priya has performed better than the region's other office managers.
        answer: not_made
        explanation: >-
          The speaker says that she will succeed, not that she is the best candidate. Others could have
          done equally well.
      - id: assumptions-04-3
        statement: >-
          Performance in managing one office is a guide to performance in a wider role.
        answer: made
        explanation: >-
          This is the unstated link between the evidence and the prediction. Without it, her record in
          Bristol would show nothing.
  - id: assumptions-05
    text: >-
      "To reduce the number of missed appointments, the clinic will send patients a text message the day
      before."
    items:
      - id: assumptions-05-1
        statement: >-
          A message can affect whether a patient misses an appointment.
        answer: made
        explanation: >-
          If messages made no difference to what patients do, sending them could not serve the stated
          purpose.
      - id: assumptions-05-2
        statement: >-
          The clinic has, or can obtain, mobile numbers for some of its patients.
        answer: made
        explanation: >-
          The plan cannot be carried out without numbers to send the messages to, so this is taken for
          granted.
      - id: assumptions-05-3
        statement: >-
          Forgetting is the only reason why patients miss their appointments.
        answer: not_made
        explanation: >-
          The aim is to reduce missed appointments, not to end them. The plan works if reminders help
          in just some cases.
  - id: assumptions-06
    text: >-
      "We cannot launch in Spain this year, as nobody on our staff speaks Spanish."
    items:
      - id: assumptions-06-1
        statement: >-
          The language gap cannot be filled this year by recruiting or by using outside help.
        answer: made
        explanation: >-
          If a new recruit or an agency could fill the gap in time, "cannot" would not follow. The speaker
          has silently ruled that out.
      - id: assumptions-06-2
        statement: >-
          A launch in Spain would call for some ability in Spanish.
        answer: made
        explanation: >-
          The lack of Spanish is an obstacle only if the launch needs it. This links the reason to the
          conclusion.
      - id: assumptions-06-3
        statement: >-
          The company will be ready to launch in Spain at some point next year.
        answer: not_made
        explanation: >-
          Ruling out this year commits the speaker to nothing about next year. The launch might never
          happen.
  - id: assumptions-07
    text: >-
      "Complaints have halved since we introduced the online help centre, so customers must be happier
      with our service."
    items:
      - id: assumptions-07-1
        statement: >-
          The help centre costs less to run than a telephone helpline would.
        answer: not_made
        explanation: >-
          The conclusion is about satisfaction. Cost plays no part in reaching it.
      - id: assumptions-07-2
        statement: >-
          The fall is not simply the result of complaints becoming harder to make.
        answer: made
        explanation: >-
          If the new site merely hid the complaints form, the fall would not show happier customers. The
          reasoning has to exclude this explanation.
      - id: assumptions-07-3
        statement: >-
          The number of complaints reflects how customers feel about the service.
        answer: made
        explanation: >-
          The speaker moves from fewer complaints to happier customers, which works only if one is a sign
          of the other.
  - id: assumptions-08
    text: >-
      "If you want a career in publishing, you should get some work experience before you graduate."
    items:
      - id: assumptions-08-1
        statement: >-
          Publishers care more about work experience than about degree results.
        answer: not_made
        explanation: >-
          Experience can be worth having even if results count for more. No ranking of the two is needed.
      - id: assumptions-08-2
        statement: >-
          It is possible to obtain work experience while still a student.
        answer: made
        explanation: >-
          Advising someone to do something takes for granted that it can be done.
      - id: assumptions-08-3
        statement: >-
          Everyone who gains work experience goes on to get a job in publishing.
        answer: not_made
        explanation: >-
          Advice needs only to improve your chances. The speaker does not have to believe that it guarantees
          a job.
  - id: assumptions-09
    text: >-
      "The council should turn the empty department store into flats, because the town needs more homes."
    items:
      - id: assumptions-09-1
        statement: >-
          Converting the building would be enough to end the town's housing shortage.
        answer: not_made
        explanation: >-
          The flats need only add to the supply of homes. A measure can be worthwhile without solving
          the whole problem.
      - id: assumptions-09-2
        statement: >-
          The department store closed because its customers moved to online shopping.
        answer: not_made
        explanation: >-
          The argument needs the building to be empty, but the reason why it is empty makes no difference.
      - id: assumptions-09-3
        statement: >-
          The building is capable of being adapted for people to live in.
        answer: made
        explanation: >-
          The proposal makes sense only if conversion is possible, so the speaker takes this for granted.
  - id: assumptions-10
    text: >-
      "By moving our servers to Northgale Hosting, we will spend less on IT and can put the savings into
      staff training."
    items:
      - id: assumptions-10-1
        statement: >-
          Northgale Hosting charges less than any other provider in the market.
        answer: not_made
        explanation: >-
          It needs only to be cheaper than the present arrangement. Another provider could be cheaper
          still.
      - id: assumptions-10-2
        statement: >-
          Staff have been asking the company to provide them with more training.
        answer: not_made
        explanation: >-
          The speaker can favour training whether or not anyone has asked for it. This is a possible background,
          not a requirement.
      - id: assumptions-10-3
        statement: >-
          Money that is saved on IT can be reallocated to a different purpose.
        answer: made
        explanation: >-
          The speaker plans to spend the savings on training, which takes for granted that the money is
          not tied to IT.
