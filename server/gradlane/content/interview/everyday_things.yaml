# Classes of everyday things, matched by stem. A real answer draws on one or two of them, as a story set in a
# cafe names food and kitchenware. Nonsense in the shape of sentences draws on many at once.
animals: >-
  giraffe, elephant, penguin, llama, badger, octopus, walrus, zebra, kangaroo, monkey, gorilla, tiger, lion,
  hippo, crocodile, dolphin, whale, shark, squid, lobster, crab, jellyfish, goldfish, haddock, trout, otter,
  hedgehog, squirrel, hamster, rabbit, ferret, weasel, moose, camel, panda, sloth, koala, goat, donkey, cow, pig,
  sheep, horse, cat, kitten, dog, frog, toad, turtle, tortoise, snail, worm, spider, moth, butterfly, wasp,
  beetle, pigeon, duck, goose, geese, owl, parrot, flamingo, ostrich, pelican, seagull, swan, dinosaur
fantasy: >-
  unicorn, dragon, wizard, goblin, mermaid, ghost, alien, vampire, zombie, pirate, gnome, fairy, spaceship,
  invisible, imaginary, levitate, teleport
colours: >-
  purple, violet, lilac, mauve, magenta, crimson, turquoise, indigo, beige, pink, yellow, blue, green, velvet,
  triangular, hexagonal, triangle, hexagon, rectangle, sideways, upside down, colourless
food: >-
  banana, pineapple, mango, melon, lemon, grape, apple, orange, coconut, potato, cabbage, turnip, carrot, onion,
  cucumber, broccoli, celery, lettuce, radish, parsnip, aubergine, mushroom, pickle, cheese, custard, jelly, jam,
  marmalade, mustard, gravy, soup, porridge, yoghurt, spaghetti, noodle, sausage, sandwich, toast, pancake,
  waffle, biscuit, crumpet, muffin, pudding, marshmallow, butter, omelette, trifle, lasagne, treacle, vinegar,
  ice cream, fruit, pasta, pizza, chocolate, cereal, bean, pea, tomato, peach, plum, cherry, kumquat, doughnut
household: >-
  spoon, fork, teapot, kettle, toaster, saucepan, fridge, microwave, sofa, armchair, wardrobe, carpet, curtain,
  pillow, mattress, blanket, lamp, lampshade, candle, doorknob, ceiling, staircase, chimney, corridor, wallpaper,
  radiator, bathtub, toothbrush, ladder, bucket, broom, wheelbarrow, lawnmower, stapler, paperclip, pencil,
  window, cupboard, drawer, clock, mirror, television, bowl, teacup, cushion, duvet, doormat, vase, hoover,
  furniture, photocopier, filing cabinet, envelope, calculator
clothes: sock, hat, trousers, slipper, mitten, cardigan, pyjamas, umbrella, shoelace, sandal, wellington, scarf
instruments: trombone, trumpet, tuba, violin, piano, banjo, accordion, bagpipes, saxophone, xylophone, kazoo, harp
vehicles: bicycle, unicycle, submarine, tractor, helicopter, canoe, balloon, trampoline, skateboard, lighthouse
nature: >-
  moon, planet, jupiter, saturn, mars, galaxy, comet, rainbow, thunder, clouds of, fog, volcano, glacier, ocean,
  mountain, puddle, pebble, gravel, moss, cactus, tulip, daffodil, sunflower, gravity, sky, tornado,
  moonlight, shadow, seaside, beach, sunshine, sunset, star, weather, wind, snow, lava, forest, tree, plant
body: elbow, eyebrow, nostril, moustache, toenail, earlobe, kneecap, feather, whisker
antics: >-
  sneeze, yodel, giggle, whisper, wobble, waltz, tango, dance, sing, hum, juggled the, marinate, tickle,
  evaporate, melt, hiccup, gallop, snore, bark, loudly, furiously, declare independence, tasted of, smelled of,
  afraid of, married, gossip, sulk, dream, hibernate, migrate, sleep
