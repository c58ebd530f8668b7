prior: { europe: 7, north_america: 10 }
peak_months: [1, 2, 3, 4, 9, 10, 11, 12]
caption: { en: "Sluggish, with golden hairs", de: "Träge, mit goldenen Härchen" }
typical_traits: [fly, slow, window, attic, clustered, many, winged, autumn]
possible_traits: [flying, black, grey, dark, gold, buzzing, furry, facade, daytime, spring, winter,
  large, old-building, bedroom, plump, wall-cavity, seeks-light, ceiling, living-room]
