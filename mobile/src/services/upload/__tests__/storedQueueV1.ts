/** Phones hold data of this shape across updates. Never edit it: add a fixture for a new format. */
export const STORED_QUEUE_V1 = {
  'runs/v1/00000000-0000-4000-8000-000000000001/record': `{
    "id":"00000000-0000-4000-8000-000000000001","source":"gps","status":"finished",
    "startedAt":1804316400000,"timeZone":"Pacific/Auckland","race":null,
    "segments":[{"startedAt":1804316400000,"endedAt":1804316410000},
      {"startedAt":1804316420000,"endedAt":1804316440000}],
    "clockOffsets":{"deviceMs":0,"fixMs":3600000}}`,
  'runs/v1/00000000-0000-4000-8000-000000000001/points/0':
    '[[1804316401000,-36848461,174763336,47,0],[1003,36,-12,null,0],[27997,-5,0,310,1]]    ',

  'runs/v1/00000000-0000-4000-8000-000000000002/record': `{
    "id":"00000000-0000-4000-8000-000000000002","source":"health_import","status":"finished",
    "startedAt":1804320000000,"timeZone":"Europe/London","race":null,
    "segments":[{"startedAt":1804320000000,"endedAt":1804321500000}],
    "clockOffsets":{"deviceMs":0,"fixMs":0},"sourceId":"workout-1","distanceM":5000}`,
  'runs/v1/00000000-0000-4000-8000-000000000002/upload': `{
    "isCreated":false,"nextPointIndex":0,"segmentBoundCount":0,
    "failureMessage":"This workout is already imported"}`,

  'runs/v1/00000000-0000-4000-8000-000000000003/deletion': 'true',

  'runs/v1/00000000-0000-4000-8000-000000000004/record': `{
    "id":"00000000-0000-4000-8000-000000000004","source":"gps","status":"paused",
    "startedAt":1804323540000,"timeZone":"Europe/London",
    "race":{"id":"00000000-0000-4000-8000-0000000000aa","name":"Park Sprint",
      "publicSlug":"park-sprint","bib":7,
      "startWindowFrom":"2027-03-06T08:00:00.000Z","startWindowTo":"2027-03-06T10:00:00.000Z",
      "plan":{"checkpoints":[
        {"order":0,"lat":51.5,"lng":-0.15,"radiusM":30,"distanceFromStartM":0,"earlierVisitM":null},
        {"order":1,"lat":51.5036,"lng":-0.15,"radiusM":30,"distanceFromStartM":400,"earlierVisitM":null}],
        "finishDirection":{"eastM":0,"northM":1}}},
    "segments":[{"startedAt":1804323540000,"endedAt":1804323570000}],
    "clockOffsets":{"deviceMs":0,"fixMs":0}}`,
  'runs/v1/00000000-0000-4000-8000-000000000004/points/0':
    '[[1804323541000,51500000,-150000,50,0],[5000,180,0,50,0],[5000,180,0,50,0]]',
};
