- ask: What is a dead bug?
  then: library
  like: |
    what is a somename
    what are somename
    whats the somename
    how do i do somename
    how do you do a somename properly
    explain somename
    somename?
    what does somename mean
    whats the point of somename
    what are somename for and do they work
    my session says somename, what is that
    how should somename feel
    any tips for somename
    describe the somename exercise
    what is the somename drill
    somename technique
    tell me about the somename workout
    never heard of somename
    are somename any good
    whats a somename session
    how does the somename work
    why do somename
    what muscles does the somename work
    correct form for somename
    how do i do a plank
    how do you do a squat
    what is a glute bridge
    how do i do calf raises
    what are yasso 800s
    how do i do a lunge
    what is a deadlift
    how do i do the catch up drill
    what is a side plank
    what is a push up
    how do i do a pull up
    what are high knees
    yasso 800s, useful predictor or folklore
